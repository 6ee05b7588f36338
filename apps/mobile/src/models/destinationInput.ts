import { parseWebUrl } from './link';

const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;
const SFTP_ADDRESS_PATTERN =
  /^(?:([^:/]+)@)?(\[[0-9a-f:.]+\]|[^\s:/@]+)(?::(\d*))?(\/(?!\/).*)?$/i;
const IPV6_PATTERN = /^[0-9a-f]*(:[0-9a-f.]*){2,}$/i;

/** Splits a host typed as `sftp://user@host:port/path`, or any part of that. */
export function parseSftpAddress(text: string) {
  const address = text.trim().replace(/^(sftp|ssh|scp):\/\//i, '');
  if (IPV6_PATTERN.test(address)) {
    return { user: '', host: address.toLowerCase(), port: '', path: '' };
  }
  const [, user = '', host = '', port = '', path = ''] =
    SFTP_ADDRESS_PATTERN.exec(address) ?? [];
  return {
    user,
    host: host.replace(/^\[|\]$/g, '').toLowerCase(),
    port,
    path: path === '/' ? '' : path,
  };
}

export function normalizeKeyPrefix(text: string): string {
  return text.trim().split(/[/\\]/).filter(Boolean).join('/');
}

/** Splits a bucket typed as `s3://bucket/prefix`, or any part of that. */
export function parseBucketAddress(text: string) {
  const address = normalizeKeyPrefix(text.trim().replace(/^s3:\/\//i, ''));
  const [bucket = '', ...segments] = address.split('/');
  return { bucket, path: segments.join('/') };
}

/** Keeps a leading slash, which tells an absolute path from one below home. */
export function normalizeRemotePath(text: string): string {
  const path = text.trim().replace(/^[~.](\/+|$)/, '');
  return (path.startsWith('/') ? '/' : '') + normalizeKeyPrefix(path);
}

/** Adds a missing `https://` and drops trailing slashes. Blank gives null. */
export function normalizeBaseUrl(text: string): string | null {
  const address = text.trim();
  if (!address) return null;
  const url = SCHEME_PATTERN.test(address) ? address : `https://${address}`;
  return url
    .replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    .replace(/\/+$/, '');
}

export function isValidBaseUrl(text: string): boolean {
  const url = parseWebUrl(text);
  return url !== null && !url.username && !url.password && !/[?#]/.test(text);
}

export function normalizePrivateKey(text: string): string {
  const lines = text.trim().split(/\r\n?|\n/);
  return `${lines.map((line) => line.trim()).join('\n')}\n`;
}

/** Returns the validation message for a key that the server cannot use. */
export function findPrivateKeyProblem(text: string): string | null {
  const key = text.trim();
  if (key.startsWith('PuTTY-User-Key-File')) return 'keyPutty';
  if (/^(ssh-|ecdsa-|sk-)|BEGIN [A-Z0-9 ]*PUBLIC KEY/.test(key)) {
    return 'keyPublic';
  }
  if (!/-----BEGIN [A-Z ]*PRIVATE KEY-----/.test(key)) return 'keyFormat';
  return /-----END [A-Z ]*PRIVATE KEY-----/.test(key) ? null : 'keyTruncated';
}
