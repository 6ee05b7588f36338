import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

import { sanitizeRemoteName, splitFileName } from './fileName';

export const DEFAULT_NAME_TEMPLATE = '{name}';
export const NAME_TEMPLATE_TOKENS = [
  '{name}',
  '{date}',
  '{time}',
  '{year}',
  '{month}',
  '{day}',
  '{random}',
] as const;

const TOKEN_PATTERN = /\{[^{}]*\}/g;
// Other tools need the extension spelled out, so people type it from habit.
const EXTENSION_TOKEN_PATTERN = /\.?\{ext\}$/i;

export interface NameTemplateValues {
  fileName: string;
  date: Date;
  randomText: string;
}

function findToken(text: string) {
  const normalizedText = text.replace(/\s/g, '').toLowerCase();
  return NAME_TEMPLATE_TOKENS.find((token) => token === normalizedText);
}

function splitTemplate(template: string): string[] {
  const segments = template
    .replace(EXTENSION_TOKEN_PATTERN, '')
    .split(/[/\\]/)
    .map((segment) => segment.trim());
  const nameSegment = segments.pop() || DEFAULT_NAME_TEMPLATE;
  return [...segments.filter(Boolean), nameSegment];
}

function hasOnlyKnownTokens(segment: string): boolean {
  return !/[{}]/.test(
    segment.replace(TOKEN_PATTERN, (text) => (findToken(text) ? '' : text))
  );
}

export const nameTemplateSchema = z
  .string()
  .trim()
  .max(200, 'templateTooLong')
  .refine(
    (template) => splitTemplate(template).every(hasOnlyKnownTokens),
    'templateToken'
  )
  .refine(
    (template) => !splitTemplate(template).some((part) => /^\.+$/.test(part)),
    'templateDots'
  );

/** Returns the subdirectories and the name. The extension is always kept. */
export function renderNameTemplate(
  template: string,
  { fileName, date, randomText }: NameTemplateValues
): { directoryNames: string[]; name: string } {
  const { stem, extension } = splitFileName(fileName);
  const replacements = {
    '{name}': stem,
    '{date}': lightFormat(date, 'yyyy-MM-dd'),
    '{time}': lightFormat(date, 'HH-mm-ss'),
    '{year}': lightFormat(date, 'yyyy'),
    '{month}': lightFormat(date, 'MM'),
    '{day}': lightFormat(date, 'dd'),
    '{random}': randomText,
  };
  const segments = splitTemplate(template).map((segment) =>
    segment.replace(TOKEN_PATTERN, (text) => {
      const token = findToken(text);
      return token ? replacements[token] : text;
    })
  );
  const hasExtension = template.toLowerCase().endsWith(extension.toLowerCase());
  const name = `${segments.pop()}${hasExtension ? '' : extension}`;
  return {
    directoryNames: segments.map(sanitizeRemoteName),
    name: sanitizeRemoteName(name),
  };
}

/** Returns the path that a sample file gets, or null for an invalid template. */
export function previewNameTemplate(
  template: string,
  date = new Date()
): string | null {
  const result = nameTemplateSchema.safeParse(template);
  if (!result.success) return null;
  const { directoryNames, name } = renderNameTemplate(result.data, {
    fileName: 'photo.jpg',
    date,
    randomText: '7f3a9c41e0b2',
  });
  return [...directoryNames, name].join('/');
}

/**
 * Replaces `selection` with a token or a slash. A hyphen separates tokens that
 * would touch, and a slash replaces the hyphen before it.
 */
export function insertTemplateText(
  template: string,
  selection: { start: number; end: number },
  text: string
): { template: string; caretIndex: number } {
  const head = template.slice(0, selection.start);
  const tail = template.slice(selection.end);
  const prefix = head.endsWith('}') ? '-' : '';
  const suffix = tail.startsWith('{') ? '-' : '';
  const newHead =
    text === '/'
      ? head.replace(/-$/, '') + text
      : head + prefix + text + suffix;
  return { template: newHead + tail, caretIndex: newHead.length };
}
