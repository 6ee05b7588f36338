import { formatLinks } from './link';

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
