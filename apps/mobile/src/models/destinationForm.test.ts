import {
  buildDestinationConfig,
  buildDestinationSecret,
  createDestinationFormSchema,
  createDestinationFormValues,
} from './destinationForm';

const KEY =
  '-----BEGIN OPENSSH PRIVATE KEY-----\nAAAA\n-----END OPENSSH PRIVATE KEY-----\n';

const SFTP_VALUES = {
  ...createDestinationFormValues('sftp'),
  name: 'Home',
  host: 'files.example.org',
  port: '2222',
  user: 'deploy',
  pathPrefix: '/srv/drop',
  authMethod: 'privateKey',
  privateKey: KEY,
};

const CLOUD_VALUES = {
  ...createDestinationFormValues('cloud'),
  bucket: 'photos',
  pathPrefix: 'shots',
  urlBase: 'https://cdn.example.org',
};

test.each([
  [{ host: ' sftp://files.example.org:2222/ ', port: '22' }, SFTP_VALUES],
  [
    { host: 'deploy@Files.Example.org:/srv/drop/', user: '', pathPrefix: '' },
    SFTP_VALUES,
  ],
  [{ pathPrefix: '/shots/' }, CLOUD_VALUES],
  [{ bucket: 's3://photos/shots/', pathPrefix: '' }, CLOUD_VALUES],
  [{ urlBase: ' cdn.example.org/ ' }, CLOUD_VALUES],
])('reads %j as the clean values', (typedValues, cleanValues) => {
  expect(buildDestinationConfig({ ...cleanValues, ...typedValues })).toEqual(
    buildDestinationConfig(cleanValues)
  );
});

test('reads a key pasted with CRLF as the clean key', () => {
  const values = {
    ...SFTP_VALUES,
    privateKey: ` ${KEY.replaceAll('\n', '\r\n')}`,
  };

  expect(buildDestinationSecret(values, {}).privateKey).toBe(KEY);
});

test.each([
  ['privateKey', 'PuTTY-User-Key-File-3: ssh-ed25519', 'keyPutty'],
  ['privateKey', 'ssh-ed25519 AAAAC3Nza me@laptop', 'keyPublic'],
  ['privateKey', KEY.slice(0, 40), 'keyTruncated'],
  ['privateKey', '', 'privateKeyRequired'],
  ['host', 'https://files.example.org', 'host'],
  ['host', 'two words', 'host'],
  ['port', '70000', 'portRange'],
  ['urlBase', 'ftp://example.org', 'url'],
])('refuses %s %j with %s', (field, value, message) => {
  const { error } = createDestinationFormSchema(null).safeParse({
    ...SFTP_VALUES,
    [field]: value,
  });

  expect(error.issues).toMatchObject([{ path: [field], message }]);
});

test('drops the pinned host key when the host changes', () => {
  const trustedHost = {
    host: 'old.example.org',
    port: 2222,
    presentedKey: { fingerprint: 'SHA256:a' },
  };

  expect(
    buildDestinationConfig({ ...SFTP_VALUES, trustedHost }).hostKey
  ).toBeNull();
});
