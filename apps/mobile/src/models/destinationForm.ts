import { z } from 'zod';

import type {
  Destination,
  DestinationConfig,
  DestinationSecret,
  DestinationType,
} from './destination';
import {
  findPrivateKeyProblem,
  isValidBaseUrl,
  normalizeBaseUrl,
  normalizeKeyPrefix,
  normalizePrivateKey,
  normalizeRemotePath,
  parseBucketAddress,
  parseSftpAddress,
} from './destinationInput';
import type { HostKeyChallenge } from './failure';
import { nameSchema } from './validation';

export const MAX_PRIVATE_KEY_BYTES = 16 * 1024;
const DEFAULT_SFTP_PORT = '22';
// R2 and MinIO accept this region for any bucket.
const DEFAULT_REGION = 'us-east-1';

type TrustedHost = Pick<HostKeyChallenge, 'host' | 'port' | 'presentedKey'>;

const fieldSchema = z.string().max(500, 'tooLong');

const fieldsSchema = z.object({
  type: z.enum(['cloud', 'sftp']),
  name: nameSchema,
  pathPrefix: fieldSchema,
  urlBase: fieldSchema,
  endpoint: fieldSchema,
  region: fieldSchema,
  bucket: fieldSchema,
  accessKeyId: fieldSchema,
  secretAccessKey: fieldSchema,
  host: fieldSchema,
  port: fieldSchema,
  user: fieldSchema,
  authMethod: z.enum(['password', 'privateKey']),
  password: fieldSchema,
  privateKey: z.string().max(MAX_PRIVATE_KEY_BYTES, 'keyFormat'),
  passphrase: fieldSchema,
  /** The confirmed host key. It lapses if the host or the port changes. */
  trustedHost: z.custom<TrustedHost>().nullable(),
});

/** Holds the editor's fields as typed. A blank secret keeps the saved one. */
export type DestinationFormValues = z.infer<typeof fieldsSchema>;
type FieldName = keyof DestinationFormValues;

/** Returns the form's initial values for a destination, or for a new one. */
export function createDestinationFormValues(
  source: Destination | DestinationType
): DestinationFormValues {
  const blankValues = {
    name: '',
    pathPrefix: '',
    urlBase: '',
    endpoint: '',
    region: '',
    bucket: '',
    accessKeyId: '',
    secretAccessKey: '',
    host: '',
    port: DEFAULT_SFTP_PORT,
    user: '',
    authMethod: 'password' as const,
    password: '',
    privateKey: '',
    passphrase: '',
    trustedHost: null,
  };
  if (typeof source === 'string') return { ...blankValues, type: source };

  const urlBase = source.urlBase ?? '';
  if (source.type === 'cloud') {
    return {
      ...blankValues,
      ...source,
      urlBase,
      endpoint: source.endpoint ?? '',
    };
  }
  const { host, port, hostKey } = source;
  return {
    ...blankValues,
    ...source,
    urlBase,
    port: String(port),
    trustedHost: hostKey && { host, port, presentedKey: hostKey },
  };
}

/** Moves the parts of a host typed as a URL into their own fields. */
export function splitHostField(values: DestinationFormValues) {
  const address = parseSftpAddress(values.host);
  return {
    host: address.host,
    port: address.port || values.port.trim() || DEFAULT_SFTP_PORT,
    user: values.user.trim() || address.user,
    pathPrefix: values.pathPrefix.trim() || address.path,
  };
}

/** Normalises the typed values. The result holds no secret. */
export function buildDestinationConfig(
  values: DestinationFormValues
): DestinationConfig {
  const name = values.name.trim();
  const urlBase = normalizeBaseUrl(values.urlBase);
  if (values.type === 'cloud') {
    const { bucket, path } = parseBucketAddress(values.bucket);
    const endpoint = normalizeBaseUrl(values.endpoint);
    const region = values.region.trim().toLowerCase();
    return {
      type: 'cloud',
      name,
      urlBase,
      endpoint,
      bucket,
      region: region || (endpoint ? DEFAULT_REGION : ''),
      accessKeyId: values.accessKeyId.trim(),
      pathPrefix: normalizeKeyPrefix(values.pathPrefix) || path,
    };
  }
  const { host, ...address } = splitHostField(values);
  const port = Number(address.port);
  const { trustedHost } = values;
  const isTrusted = trustedHost?.host === host && trustedHost.port === port;
  return {
    type: 'sftp',
    name,
    urlBase,
    host,
    port,
    user: address.user,
    authMethod: values.authMethod,
    pathPrefix: normalizeRemotePath(address.pathPrefix),
    hostKey: isTrusted ? trustedHost.presentedKey : null,
  };
}

export function needsHostKey(values: DestinationFormValues): boolean {
  const config = buildDestinationConfig(values);
  return config.type === 'sftp' && config.hostKey === null;
}

type SecretSelection =
  { type: 'cloud' } | Pick<DestinationFormValues, 'type' | 'authMethod'>;

function getSecretField(selection: SecretSelection) {
  return selection.type === 'cloud' ? 'secretAccessKey' : selection.authMethod;
}

/** Returns whether the keychain has the kind of secret that is selected. */
export function hasSavedSecret(
  selection: SecretSelection,
  saved: Destination | null
): boolean {
  return (
    saved !== null &&
    saved.hasSecret &&
    getSecretField(saved) === getSecretField(selection)
  );
}

/** Returns the typed secret, with blank fields taken from `saved`. */
export function buildDestinationSecret(
  values: DestinationFormValues,
  saved: DestinationSecret
): DestinationSecret {
  switch (getSecretField(values)) {
    case 'secretAccessKey':
      return {
        secretAccessKey: values.secretAccessKey.trim() || saved.secretAccessKey,
      };
    case 'password':
      return { password: values.password || saved.password };
    case 'privateKey':
      return values.privateKey.trim()
        ? {
            privateKey: normalizePrivateKey(values.privateKey),
            passphrase: values.passphrase || undefined,
          }
        : {
            privateKey: saved.privateKey,
            passphrase: values.passphrase || saved.passphrase,
          };
  }
}

function findProblems(
  values: DestinationFormValues,
  saved: Destination | null
) {
  const problems: Partial<Record<FieldName, string | null>> = {};
  const config = buildDestinationConfig(values);
  if (config.urlBase && !isValidBaseUrl(config.urlBase))
    problems.urlBase = 'url';
  if (config.pathPrefix.split('/').includes('..'))
    problems.pathPrefix = 'pathDots';

  if (config.type === 'cloud') {
    if (config.endpoint && !isValidBaseUrl(config.endpoint)) {
      problems.endpoint = 'url';
    }
    if (!/^[\w.-]{3,255}$/.test(config.bucket)) problems.bucket = 'bucket';
    if (!/^[\w-]+$/.test(config.region)) problems.region = 'region';
    if (!config.accessKeyId) problems.accessKeyId = 'accessKeyIdRequired';
  } else {
    const { host, port, user } = config;
    if (!host) problems.host = 'host';
    if (!Number.isInteger(port) || port < 1 || port > 65535) {
      problems.port = 'portRange';
    }
    if (!user) problems.user = 'userRequired';
  }

  const secretField = getSecretField(values);
  if (!values[secretField].trim()) {
    if (!hasSavedSecret(values, saved)) {
      problems[secretField] = `${secretField}Required`;
    }
  } else if (secretField === 'privateKey') {
    problems.privateKey = findPrivateKeyProblem(values.privateKey);
  }
  return problems;
}

/** Returns the editor's schema. `saved` is null for a new destination. */
export function createDestinationFormSchema(saved: Destination | null) {
  return fieldsSchema.superRefine((values, context) => {
    for (const [field, message] of Object.entries(
      findProblems(values, saved)
    )) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
