/** Holds the addresses of the servers that all flows of one run share. */
export interface Servers {
  previewUrl: string;
  apiUrl: string;
  /** Serves the same database, with links that start with `HTTPS_BASE_URL`. */
  httpsApiUrl: string;
  databaseUrl: string;
  s3Port: number;
  sftpPort: number;
  /** Holds the uploaded files, in `s3/` and `sftp/`. */
  destinationDirectory: string;
  logPath: string;
}

export const HTTPS_BASE_URL = 'https://tiledrop.example';

/** Hands `servers` to the worker processes, which inherit the environment. */
export function publishServers(servers: Servers): void {
  process.env.TILEDROP_E2E_SERVERS = JSON.stringify(servers);
}

export function getServers(): Servers {
  return JSON.parse(process.env.TILEDROP_E2E_SERVERS ?? '');
}
