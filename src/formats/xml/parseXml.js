import { XMLParser } from 'fast-xml-parser';
import { FormatError } from '../FormatError';
import { splitXml } from './splitXml';

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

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

const getTagName = (element) => Object.keys(element)[0];
const getChildren = (element) => element[getTagName(element)];

function convertElements(elements, converters) {
  for (let index = 0; index < elements.length; index += 1) {
    const element = elements[index];
    const tagName = getTagName(element);
    if (converters.has(tagName)) {
      elements[index] = { [tagName]: converters.get(tagName)(element) };
    } else if (tagName !== TEXT_KEY) {
      convertElements(element[tagName], converters);
    }
  }
  return elements;
}

/** The first `depth` nested elements of `additions` continue the last ones of `elements`. */
function mergeElements(elements, additions, depth) {
  if (depth > 0) {
    mergeElements(getChildren(elements.at(-1)), getChildren(additions.shift()), depth - 1);
  }
  elements.push(...additions);
}

function appendText(elements, text, depth) {
  if (depth > 0) {
    appendText(getChildren(elements.at(-1)), text, depth - 1);
  } else {
    elements.push({ [TEXT_KEY]: text });
  }
}

/**
 * A generator for `runSteps` that returns the children of the root element, with all tag and attribute
 * names in lower case. It throws unless the text is well-formed. `converters` maps the tag name of a
 * frequent element to a function whose result replaces its children at once, which saves memory.
 */
export function* parseXmlDocument(text, rootName, converters) {
  if (findRootName(text) !== rootName) {
    throw new FormatError('unknownFormat', `The root element is not ${rootName}`);
  }
  const roots = [];
  function onFragment({ xml, plainText, depth }) {
    if (xml === undefined) {
      appendText(roots, plainText, depth);
    } else {
      mergeElements(roots, convertElements(parseElements(xml), converters), depth);
    }
  }
  yield* splitXml(text, { rootName, atomicNames: new Set(converters.keys()), onFragment });
  return roots.flatMap((root) => root[rootName] ?? []);
}

/** Text among points is what remains of a point whose `<` is damaged. */
export function assertNoText(elements) {
  const text = elements.find((element) => element[TEXT_KEY]?.includes('='))?.[TEXT_KEY];
  if (text !== undefined) {
    throw new FormatError('invalidXml', `Text among elements: ${text.slice(0, 60)}`);
  }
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
