import { decodeEntities } from '../xml/parseXml';

const IMAGE_SOURCE_PATTERN = /<img\s[^<>]*?src\s*=\s*["']([^"'<>]+)/gi;
const HIDDEN_CONTENT_PATTERN = /<(script|style)\b[^]*?(?:<\/\1>|$)/gi;
const LINE_BREAK_PATTERN = /<br\b[^<>]*>|<\/(?:p|div|tr|li|h\d)>/gi;
const CELL_END_PATTERN = /<\/t[dh]>\s*/gi;
const TAG_PATTERN = /<\/?[a-z][a-z\d]*(?:\s[^<>]*)?\/?>|<![^<>]*>/gi;

/** Converts a KML description, which is HTML, to `{ description, links }`: text and image sources. */
export function parseDescription(html) {
  const text = html
    .replace(HIDDEN_CONTENT_PATTERN, '')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(CELL_END_PATTERN, ' ')
    .replace(TAG_PATTERN, '');
  const lines = (text.includes('&') ? decodeEntities(text) : text).split('\n');
  return {
    description: lines
      .map((line) => line.trim())
      .filter(Boolean)
      .join('\n'),
    links: [...html.matchAll(IMAGE_SOURCE_PATTERN)].map(([, source]) => source),
  };
}
