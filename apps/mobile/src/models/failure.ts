import type { HostKey } from './destination';

export type FailureCode =
  | 'accessDenied'
  | 'appNotFound'
  | 'backupDamaged'
  | 'backupInvalid'
  | 'backupNewer'
  | 'backupTooLarge'
  | 'backupUnrecognized'
  | 'connectionFailed'
  | 'copyMismatch'
  | 'deleteTokenMissing'
  | 'destinationMissing'
  | 'directoryAccessLost'
  | 'directoryNotAccepted'
  | 'fileNotFound'
  | 'imageDamaged'
  | 'imageTooLarge'
  | 'keyFileTooLarge'
  | 'lastGrid'
  | 'noLink'
  | 'notFile'
  | 'notImage'
  | 'notTileSource'
  | 'presetMissing'
  | 'secretMissing'
  | 'serverMessage'
  | 'serverUnavailable'
  | 'shortcutUnavailable'
  | 'storageFull'
  | 'storeUnavailable'
  | 'targetInsideSource'
  | 'tiffTooLarge'
  | 'timeout'
  | 'unexpected'
  | 'unsupportedFormat'
  | 'uploadTooLarge';

/** Describes an error in a form that can be stored and translated later. */
export interface Failure {
  code: FailureCode;
  parameters?: Record<string, string | number>;
  /** The `code` of the server's error response. */
  serverCode?: string;
  /** Set if an SFTP server presented a key that is not the pinned one. */
  hostKeyChallenge?: HostKeyChallenge;
}

export interface HostKeyChallenge {
  destinationId: string;
  host: string;
  port: number;
  presentedKey: HostKey;
  /** Null on first contact. */
  pinnedKey: HostKey | null;
}

/** Carries a `Failure` that has a message for the user. */
export class AppError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure | FailureCode, options?: ErrorOptions) {
    const details = typeof failure === 'string' ? { code: failure } : failure;
    super(`Operation failed with code ${details.code}`, options);
    this.name = 'AppError';
    this.failure = details;
  }
}
