import { z } from 'zod';

import { nameSchema } from './validation';

const fieldSchema = z.string().max(1024);
const hostKeySchema = z.object({ type: fieldSchema, fingerprint: fieldSchema });

const sharedFields = {
  name: nameSchema,
  pathPrefix: fieldSchema,
  urlBase: fieldSchema.nullable(),
};

export const destinationConfigSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('cloud'),
    ...sharedFields,
    endpoint: fieldSchema.nullable(),
    region: fieldSchema,
    bucket: fieldSchema,
    accessKeyId: fieldSchema,
  }),
  z.object({
    type: z.literal('sftp'),
    ...sharedFields,
    host: fieldSchema,
    port: z.int().min(1).max(65535),
    user: fieldSchema,
    authMethod: z.enum(['password', 'privateKey']),
    hostKey: hostKeySchema.nullable(),
  }),
]);

export type HostKey = z.infer<typeof hostKeySchema>;
export type DestinationConfig = z.infer<typeof destinationConfigSchema>;
export type DestinationType = DestinationConfig['type'];

export type Destination = DestinationConfig & {
  id: string;
  /** The keychain key of the `DestinationSecret`. */
  secretRef: string;
  /** False for an imported destination until the user enters its secret. */
  hasSecret: boolean;
};

export const destinationSecretSchema = z.object({
  secretAccessKey: z.string().optional(),
  password: z.string().optional(),
  privateKey: z.string().optional(),
  passphrase: z.string().optional(),
});

export type DestinationSecret = z.infer<typeof destinationSecretSchema>;

export function createDestination(
  id: string,
  config: DestinationConfig,
  hasSecret: boolean
): Destination {
  return { ...config, id, secretRef: `destination.${id}`, hasSecret };
}

/** Returns `bucket/prefix` or `user@host`, for a list row. */
export function formatDestinationAddress(config: DestinationConfig): string {
  return config.type === 'cloud'
    ? [config.bucket, config.pathPrefix].filter(Boolean).join('/')
    : `${config.user}@${config.host}`;
}
