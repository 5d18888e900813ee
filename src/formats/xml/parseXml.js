import { XMLParser } from 'fast-xml-parser';
import { FormatError } from '../FormatError';

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';
const END_MARKER = 'end-of-root';

const convertToLowerCase = (name) => name.toLowerCase();

// With preserveOrder, an element is `{ [tagName]: childElements, ':@': attributes }`.
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  transformTagName: convertToLowerCase,
  transformAttributeName: convertToLowerCase,
  // Keeps names such as 007 as text.
  parseTagValue: false,
  // Also decodes numeric character references.
  htmlEntities: true,
  // Saves building a path string for every element.
  jPath: false,
});

/** Returns the root element's lower-case name without its prefix, or null if text is not XML. */
export function findRootName(text) {
  if (!/^\s*</.test(text)) {
    return null;
  }
  for (const [, name] of text.matchAll(/<!--[^]*?(?:-->|$)|<(?:[\w.-]+:)?([\w.-]+)/g)) {
    if (name !== undefined) {
      return name.toLowerCase();
    }
  }
  return null;
}

/**
 * Returns the children of the root element, with all tag and attribute names in lower case. The parser
 * accepts truncated and unbalanced XML, and XMLValidator would add half the parse time, so both
 * faults are detected here.
 */
export function parseXmlDocument(text, rootName) {
  if (findRootName(text) !== rootName) {
    throw new FormatError('unknownFormat', `The root element is not ${rootName}`);
  }
  const tagName = `(?:[\\w.-]+:)?${rootName}`;
  const closingTag = [...text.matchAll(new RegExp(`</${tagName}\\s*>`, 'gi'))].at(-1);
  if (closingTag === undefined) {
    if (new RegExp(`<${tagName}(?:\\s[^<>]*)?/>`, 'i').test(text)) {
      return [];
    }
    throw new FormatError('truncated', `The ${rootName} element is not closed`);
  }
  // The marker ends up directly in the root only if the tags before it are balanced.
  const markedText = `${text.slice(0, closingTag.index)}<${END_MARKER}/>${closingTag[0]}`;
  const children = parseElements(markedText).flatMap((element) => element[rootName] ?? []);
  if (!children.pop()?.[END_MARKER]) {
    throw new FormatError('invalidXml', `The tags inside ${rootName} are not balanced`);
  }
  return children;
}

function parseElements(text) {
  try {
    return parser.parse(text);
  } catch (error) {
    throw new FormatError('invalidXml', error.message);
  }
}

/** Returns the children of the first of `elements` with tagName, or none. */
export function findChildren(elements, tagName) {
  return elements.find((element) => tagName in element)?.[tagName] ?? [];
}

export function filterElements(elements, tagName) {
  return elements.filter((element) => tagName in element);
}

/** Returns the children of each element with tagName, at any depth, in document order. */
export function collectDescendants(elements, tagName) {
  return elements.flatMap((element) => {
    if (tagName in element) {
      return [element[tagName]];
    }
    return collectDescendants(Object.values(element).find(Array.isArray) ?? [], tagName);
  });
}

export function getAttribute(element, name) {
  return element[ATTRIBUTES_KEY]?.[name] ?? '';
}

/** Returns the trimmed text and CDATA among `elements`. */
export function joinText(elements) {
  return elements.reduce((text, element) => text + (element[TEXT_KEY] ?? ''), '').trim();
}

/** Returns the text of the first of `elements` with tagName, or an empty string. */
export function findText(elements, tagName) {
  return joinText(findChildren(elements, tagName));
}

/** Replaces the entities and character references in text that has no markup. */
export function decodeEntities(text) {
  return findText(parseElements(`<text>${text.replaceAll('<', '&lt;')}</text>`), 'text');
}
