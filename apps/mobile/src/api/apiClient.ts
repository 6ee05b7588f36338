import { encodeURL as encodeBase64Url } from 'js-base64';
import { z } from 'zod';

import type { Destination, DestinationSecret } from '../models/destination';
import { AppError } from '../models/failure';
import type { FileItem } from '../models/inputItem';
import { toFailure } from '../services/failures';
import type { Services } from '../services/services';
import type { UploadRequest } from '../services/uploadService';
import { assertNoContent, parseResponse, RefusalError } from './apiError';
import type { components } from './schema.gen';
import { sendFile, sendRequest } from './transport';

type Schemas = components['schemas'];

const shortLinkSchema: z.ZodType<Schemas['ShortLink']> = z.object({
  short: z.string(),
  code: z.string(),
  deleteToken: z.string(),
});

const hostedImageSchema: z.ZodType<Schemas['HostedImage']> = z.object({
  url: z.string(),
  id: z.string(),
  deleteToken: z.string(),
});

const uploadResultSchema: z.ZodType<Schemas['UploadResult']> = z.object({
  path: z.string(),
  url: z.string().optional(),
});

export interface DestinationLogin {
  destination: Destination;
  secret: DestinationSecret;
}

export interface RequestOptions {
  idempotencyKey: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

function buildDestinationPayload({
  destination,
  secret,
}: DestinationLogin): Schemas['S3Destination'] | Schemas['SftpDestination'] {
  const { pathPrefix } = destination;
  const urlBase = destination.urlBase ?? undefined;
  if (destination.type === 'sftp') {
    const { host, port, user } = destination;
    const hostKey = destination.hostKey ?? undefined;
    return { host, port, user, hostKey, pathPrefix, urlBase, ...secret };
  }
  return {
    endpoint: destination.endpoint ?? undefined,
    region: destination.region,
    bucket: destination.bucket,
    accessKeyId: destination.accessKeyId,
    secretAccessKey: secret.secretAccessKey ?? '',
    pathPrefix,
    urlBase,
  };
}

function addHostKeyChallenge(error: unknown, destination: Destination) {
  if (!(
    error instanceof RefusalError &&
    error.hostKey &&
    destination.type === 'sftp'
  )) {
    return error;
  }
  return new AppError({
    ...error.failure,
    hostKeyChallenge: {
      destinationId: destination.id,
      host: destination.host,
      port: destination.port,
      pinnedKey: destination.hostKey,
      presentedKey: error.hostKey,
    },
  });
}

/** Rejects with `TransientError` if a retry may help, else with `AppError`. */
export function createApiClient(services: Services) {
  const { apiUrl } = services;

  function uploadFile(
    file: FileItem,
    request: Pick<UploadRequest, 'url' | 'encoding' | 'headers'>,
    { idempotencyKey, signal, onProgress }: RequestOptions
  ) {
    return sendFile(services.uploads, {
      ...request,
      fileUri: file.uri,
      mimeType: file.mimeType,
      headers: { ...request.headers, 'Idempotency-Key': idempotencyKey },
      signal,
      onProgress: (sentByteCount, totalByteCount) =>
        onProgress(sentByteCount / Math.max(1, totalByteCount)),
    });
  }

  function buildRelayRequest(login: DestinationLogin) {
    const protocol = login.destination.type === 'cloud' ? 's3' : 'sftp';
    const payload = JSON.stringify(buildDestinationPayload(login));
    return {
      url: `${apiUrl}/v1/uploads/${protocol}`,
      headers: { Authorization: `Destination ${encodeBase64Url(payload)}` },
    };
  }

  return {
    async shortenUrl(url: string, { idempotencyKey, signal }: RequestOptions) {
      const response = await sendRequest({
        method: 'POST',
        url: `${apiUrl}/v1/shorten`,
        data: { url } satisfies Schemas['ShortenRequest'],
        headers: { 'Idempotency-Key': idempotencyKey },
        signal,
      });
      return parseResponse(response, shortLinkSchema);
    },

    async hostImage(file: FileItem, options: RequestOptions) {
      const response = await uploadFile(
        file,
        { url: `${apiUrl}/v1/images`, encoding: 'multipart', headers: {} },
        options
      );
      return parseResponse(response, hostedImageSchema);
    },

    /** Also succeeds if the link or image is gone already. */
    async deleteResource(kind: 'link' | 'image', id: string, token: string) {
      const response = await sendRequest({
        method: 'DELETE',
        url: `${apiUrl}/v1/${kind}s/${encodeURIComponent(id)}`,
        headers: { Authorization: `Bearer ${token}` },
      });
      try {
        assertNoContent(response);
      } catch (error) {
        if (toFailure(error).serverCode !== 'not_found') throw error;
      }
    },

    async relayFile(
      login: DestinationLogin,
      file: FileItem,
      remotePath: string,
      options: RequestOptions
    ) {
      const { url, headers } = buildRelayRequest(login);
      const response = await uploadFile(
        file,
        {
          url,
          encoding: 'binary',
          headers: {
            ...headers,
            'X-File-Name': encodeURIComponent(remotePath),
          },
        },
        options
      );
      try {
        return parseResponse(response, uploadResultSchema);
      } catch (error) {
        throw addHostKeyChallenge(error, login.destination);
      }
    },

    /** `check` only logs in. `probe` also writes and deletes an empty file. */
    async verifyDestination(
      login: DestinationLogin,
      mode: 'check' | 'probe',
      signal?: AbortSignal
    ) {
      const response = await sendRequest({
        ...buildRelayRequest(login),
        method: 'POST',
        params: { [mode]: true },
        signal,
      });
      try {
        assertNoContent(response);
      } catch (error) {
        throw addHostKeyChallenge(error, login.destination);
      }
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
