import logins from '@tiledrop/dev/local-destinations/logins.json';
import type { DestinationSeed } from '@tiledrop/dev/preview/seedApp';
import { randomBytes } from 'node:crypto';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { getServers } from './servers';

type Protocol = 's3' | 'sftp';

/** Describes the local bucket and SFTP server, under a prefix of one flow. */
export async function createLocalDestinations() {
  const servers = getServers();
  const pathPrefix = `uploads-${randomBytes(3).toString('hex')}`;
  const endpoint = `http://127.0.0.1:${servers.s3Port}`;
  const [fingerprint] = /SHA256:\S+/.exec(
    await readFile(servers.logPath, 'utf8')
  );
  const getDirectory = (protocol: Protocol) =>
    path.join(servers.destinationDirectory, protocol, pathPrefix);
  await mkdir(getDirectory('s3'));
  await mkdir(getDirectory('sftp'));

  const { secretAccessKey, ...bucket } = logins.s3;
  return {
    s3: {
      type: 'cloud',
      name: 'Team bucket',
      ...bucket,
      endpoint,
      pathPrefix,
      urlBase: `${endpoint}/${bucket.bucket}`,
      secret: { secretAccessKey },
    } satisfies DestinationSeed,
    sftp: {
      type: 'sftp',
      name: 'Home server',
      host: '127.0.0.1',
      port: servers.sftpPort,
      user: logins.sftp.user,
      authMethod: 'password',
      hostKey: { type: 'ssh-ed25519', fingerprint },
      pathPrefix,
      urlBase: `${endpoint}/sftp/${pathPrefix}`,
      secret: { password: logins.sftp.password },
    } satisfies DestinationSeed,
    listUploads: (protocol: Protocol) =>
      readdir(getDirectory(protocol), { recursive: true }),
    readUpload: (protocol: Protocol, name: string) =>
      readFile(path.join(getDirectory(protocol), name)),
  };
}
