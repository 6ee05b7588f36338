import { insertTemplateText, previewNameTemplate } from './nameTemplate';

const DATE = new Date(2026, 2, 7, 9, 15, 30);

test.each([
  ['', 'photo.jpg'],
  ['{year}/{month}/{name}', '2026/03/photo.jpg'],
  ['/{Year}\\{ month }/', '2026/03/photo.jpg'],
  ['{date} {time}', '2026-03-07 09-15-30.jpg'],
  ['{random}.{ext}', '7f3a9c41e0b2.jpg'],
  ['{day}.jpg', '07.jpg'],
  ['{nmae}', null],
  ['{name', null],
  ['../{name}', null],
])('renders %j as %j', (template, expectedPath) => {
  expect(previewNameTemplate(template, DATE)).toBe(expectedPath);
});

test.each([
  ['{date}', 0, '{name}', '{date}-{name}'],
  ['{random}', 6, '{name}', '{name}-{random}'],
  ['/', 7, '{year}-{name}', '{year}/{name}'],
])('inserts %s at index %i of %s', (text, index, template, expected) => {
  const selection = { start: index, end: index };

  expect(insertTemplateText(template, selection, text).template).toBe(expected);
});
