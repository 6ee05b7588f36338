import { parseApiUrl } from './parseApiUrl';

const release = { isDevelopment: false };

test('removes surrounding space and a trailing slash', () => {
  expect(parseApiUrl(' https://example.org/api/ ', release)).toBe(
    'https://example.org/api'
  );
});

test('refuses http in a release build', () => {
  expect(() => parseApiUrl('http://example.org', release)).toThrow(
    'must use https'
  );
});

test('accepts http in development', () => {
  expect(parseApiUrl('http://127.0.0.1:8080', { isDevelopment: true })).toBe(
    'http://127.0.0.1:8080'
  );
});

test.each([undefined, 'example.org', 'https://', 'https://example.org?a'])(
  'refuses %s',
  (value) => {
    expect(() => parseApiUrl(value, release)).toThrow(
      "must be the server's base URL"
    );
  }
);
