import { appUrlSchema } from './appUrl';

test.each([
  [' example.org ', 'https://example.org'],
  ['example.org:8443/notes', 'https://example.org:8443/notes'],
  ['notes://new', 'notes://new'],
  ['com.example.notes://new', 'com.example.notes://new'],
  ['mailto:ada@example.org', 'mailto:ada@example.org'],
])('parses "%s" as %s', (text, expected) => {
  expect(appUrlSchema.parse(text)).toBe(expected);
});

test('rejects text that is not a link', () => {
  expect(appUrlSchema.safeParse('my notes').success).toBe(false);
});
