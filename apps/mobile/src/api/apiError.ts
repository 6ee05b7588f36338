import { z } from 'zod';

import type { HostKey } from '../models/destination';
import { AppError, type Failure, type FailureCode } from '../models/failure';

export interface ApiResponse {
  status: number;
  body: string;
  retryAfter: string | undefined;
}

/** Reports a 5xx status, a timeout or a dropped connection. */
export class TransientError extends AppError {
  readonly retryAfterMs: number;

  constructor(failure: Failure | FailureCode, retryAfterMs = 0) {
    super(failure);
    this.retryAfterMs = retryAfterMs;
  }
}

/** Reports a 4xx status. */
export class RefusalError extends AppError {
  readonly hostKey: HostKey | undefined;

  constructor(failure: Failure, hostKey: HostKey | undefined) {
    super(failure);
    this.hostKey = hostKey;
  }
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string().min(1),
  hostKey: z.object({ type: z.string(), fingerprint: z.string() }).optional(),
});

function parseBody<Body>(text: string, schema: z.ZodType<Body>): Body | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function createResponseError({ status, body, retryAfter }: ApiResponse) {
  const details = parseBody(body, errorBodySchema);
  // A proxy or a captive portal answers with a page that is unfit to show.
  const failure: Failure = details
    ? {
        code: 'serverMessage',
        parameters: { message: details.message },
        serverCode: details.code,
      }
    : { code: 'serverUnavailable', parameters: { status } };
  return status >= 400 && status < 500
    ? new RefusalError(failure, details?.hostKey)
    : new TransientError(failure, (Number(retryAfter) || 0) * 1000);
}

export function parseResponse<Body>(
  response: ApiResponse,
  schema: z.ZodType<Body>
): Body {
  const body =
    response.status === 200 ? parseBody(response.body, schema) : null;
  if (body === null) throw createResponseError(response);
  return body;
}

export function assertNoContent(response: ApiResponse): void {
  if (response.status !== 204) throw createResponseError(response);
}
