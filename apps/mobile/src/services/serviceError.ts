export type ServiceErrorCode =
  | 'accessDenied'
  | 'appNotFound'
  | 'connectionFailed'
  | 'fileNotFound'
  | 'storageFull'
  | 'storeUnavailable'
  | 'unsupportedFormat';

/** Reports a failure that callers handle. Anything else is a plain `Error`. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ServiceError';
    this.code = code;
  }
}
