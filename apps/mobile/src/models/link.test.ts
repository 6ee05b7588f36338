import { findWebUrls, formatLinks } from './link';

const LINK = { url: 'https://example.org/a_(b)?c&d', title: '[1] <"x">.png' };

test.each([
  ['plain', true, 'https://example.org/a_(b)?c&d'],
  [
    'markdown',
    false,
    String.raw`[\[1\] \<"x"\>.png](https://example.org/a_\(b\)?c&d)`,
  ],
  [
    'markdown',
    true,
    String.raw`![\[1\] \<"x"\>.png](https://example.org/a_\(b\)?c&d)`,
  ],
  [
    'html',
    false,
    '<a href="https://example.org/a_(b)?c&amp;d">[1] &lt;&quot;x&quot;&gt;.png</a>',
  ],
  [
    'html',
    true,
    '<img src="https://example.org/a_(b)?c&amp;d" alt="[1] &lt;&quot;x&quot;&gt;.png">',
  ],
])('escapes a %s link with isImage %s', (format, isImage, expectedText) => {
  expect(formatLinks([{ ...LINK, isImage }], format)).toBe(expectedText);
});

test.each([
  ',',
  ';',
  ':',
  ')',
  ').',
  ']',
  '"',
  '".',
  "'",
  '>',
  '”',
  '»',
  '。',
  '，',
])('leaves a trailing %s out of a selected link', (punctuation) => {
  expect(findWebUrls(`https://example.org/a${punctuation}`)).toEqual([
    'https://example.org/a',
  ]);
});

test.each([
  ['https://example.org.', 'https://example.org'],
  ['请看https://example.org/a。谢谢', 'https://example.org/a'],
  ['`https://example.org/a`', 'https://example.org/a'],
  ['**https://example.org/a**', 'https://example.org/a'],
])('finds the link in %s', (text, expectedUrl) => {
  expect(findWebUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'https://example.org/wiki/Apple_Inc.',
  'https://example.org/wiki/你好，世界',
  'https://example.org/?ids[]',
])('keeps %s whole', (url) => {
  expect(findWebUrls(url)).toEqual([url]);
});
