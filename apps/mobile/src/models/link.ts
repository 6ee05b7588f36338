import { LinkifyIt } from 'linkify-it';

import { createTextItem, removeInvisibleMarks } from './inputItem';

export const LINK_FORMATS = ['plain', 'markdown', 'html'] as const;
const MAX_URL_LENGTH = 2048;

export type LinkFormat = (typeof LINK_FORMATS)[number];

export interface Link {
  url: string;
  /** The name of the file behind the link, if there is one. */
  title: string | null;
  isImage: boolean;
}

const linkify = new LinkifyIt({ fuzzyLink: false, urlAuth: true });

/** Returns `text` parsed, or null unless it is an http or https URL. */
export function parseWebUrl(text: string): URL | null {
  return /^https?:\/\/\S+$/i.test(text) && URL.canParse(text)
    ? new URL(text)
    : null;
}

/** Puts spaces at the link boundaries that linkify-it does not recognise. */
function separateLinks(text: string): string {
  return removeInvisibleMarks(text)
    .replace(/[`。]|\*\*|[:，、»”’](?=\.?(\s|$))/g, ' ')
    .replace(/(\P{ASCII})(?=https?:\/\/)/giu, '$1 ');
}

/** Returns the distinct URLs in `text` that can be shortened, unchanged. */
export function findWebUrls(text: string): string[] {
  const item = createTextItem(text);
  const candidates =
    item.kind === 'url'
      ? [item.url]
      : (linkify.match(separateLinks(text)) ?? []).map((match) => match.raw);
  return [...new Set(candidates)].filter(
    (url) => url.length <= MAX_URL_LENGTH && parseWebUrl(url) !== null
  );
}

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

const formatters: Record<LinkFormat, (link: Link) => string> = {
  plain: ({ url }) => url,
  markdown({ url, title, isImage }) {
    const label = (title ?? url)
      .replace(/\s+/g, ' ')
      .replace(/[\\[\]*_`<>&~]/g, '\\$&');
    const target = url.replace(/[\\()<>]|&(?=#?\w+;)/g, '\\$&');
    return `${isImage ? '!' : ''}[${label}](${target})`;
  },
  html({ url, title, isImage }) {
    const label = escapeHtml(title ?? url);
    return isImage
      ? `<img src="${escapeHtml(url)}" alt="${label}">`
      : `<a href="${escapeHtml(url)}">${label}</a>`;
  },
};

/** Returns `links` in `format`, one per line. */
export function formatLinks(
  links: readonly Link[],
  format: LinkFormat
): string {
  return links.map(formatters[format]).join('\n');
}
