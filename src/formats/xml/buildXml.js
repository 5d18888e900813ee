import { XMLBuilder } from 'fast-xml-parser';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

// About 50 ms of work on a phone.
const CHUNK_POINT_COUNT = 1000;

// The complement of the Char production of XML 1.0. No escape makes these characters legal.
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  format: true,
  indentBy: ' ',
});

/** Returns user text as XML can hold it, or undefined if it is empty, so that it is omitted. */
export function sanitizeText(text) {
  return text?.replace(ILLEGAL_CHARACTER_PATTERN, '') || undefined;
}

/** A key that starts with @ is an attribute, an array repeats its element, and text is escaped. */
export function buildXmlDocument(root) {
  return DECLARATION + builder.build(root);
}

/**
 * Builds one tagName element per point. It awaits `reportProgress(fraction)` after each chunk,
 * which lets the caller keep the app responsive.
 */
export async function buildPointElements(tagName, points, convertPoint, reportProgress) {
  const chunks = [];
  for (let startIndex = 0; startIndex < points.length; startIndex += CHUNK_POINT_COUNT) {
    const chunkPoints = points.slice(startIndex, startIndex + CHUNK_POINT_COUNT);
    chunks.push(builder.build({ [tagName]: chunkPoints.map(convertPoint) }));
    await reportProgress?.((startIndex + chunkPoints.length) / points.length);
  }
  return chunks.join('');
}

/** Appends elementsXml to the content of the last parentName element of documentXml. */
export function appendElements(documentXml, parentName, elementsXml) {
  const endIndex = documentXml.lastIndexOf(`</${parentName}>`);
  return `${documentXml.slice(0, endIndex).trimEnd()}\n${elementsXml}${documentXml.slice(endIndex)}`;
}
