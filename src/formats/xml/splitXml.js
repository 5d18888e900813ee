import { FormatError } from '../FormatError';

// About 10 ms of parsing on a phone.
const FRAGMENT_LENGTH = 8192;
const TAIL_LENGTH = 4096;

const NAME = String.raw`[^\s<>/="'!?&]+`;
const ATTRIBUTES = String.raw`(?:\s*${NAME}\s*=\s*(?:"[^"<]*"|'[^'<]*'))*`;
// The groups are the name of a start tag, the slash of an empty element, and the name of an end tag.
const TAG_PATTERN = new RegExp(
  String.raw`<(?:(${NAME})(?:\s${ATTRIBUTES}\s*)?(/?)|/(${NAME})\s*)>`,
  'y',
);
const OTHER_MARKUP = [
  { opening: '<!--', closing: '-->' },
  { opening: '<![CDATA[', closing: ']]>' },
  { opening: '<?', closing: '?>' },
];
const DOCTYPE_PATTERN = /<!DOCTYPE[^[>]*(?:\[[^\]]*\]\s*)?>/iy;

const getLocalName = (name) => name.slice(name.indexOf(':') + 1).toLowerCase();

function* findLineNumber(text, endIndex) {
  let lineNumber = 1;
  for (let index = 0; index < endIndex; index += FRAGMENT_LENGTH) {
    const chunk = text.slice(index, Math.min(index + FRAGMENT_LENGTH, endIndex));
    lineNumber += chunk.split('\n').length - 1;
    yield;
  }
  return lineNumber;
}

function* createXmlError(text, index, cause) {
  const lineNumber = yield* findLineNumber(text, index);
  return new FormatError('malformedXml', `${cause} in line ${lineNumber}`, { lineNumber });
}

function hasRootEndTag(text, rootName) {
  return new RegExp(String.raw`</(?:[\w.-]+:)?${rootName}\s*>`, 'i').test(text.slice(-TAIL_LENGTH));
}

/** Returns the index after the comment, CDATA section or declaration at `index`, or -1. */
function skipOtherMarkup(text, index) {
  const markup = OTHER_MARKUP.find(({ opening }) => text.startsWith(opening, index));
  if (markup === undefined) {
    DOCTYPE_PATTERN.lastIndex = index;
    return DOCTYPE_PATTERN.test(text) ? DOCTYPE_PATTERN.lastIndex : -1;
  }
  const closingIndex = text.indexOf(markup.closing, index + markup.opening.length);
  return closingIndex === -1 ? -1 : closingIndex + markup.closing.length;
}

/**
 * Checks that `text` is well-formed, and passes it to `onFragment` in short pieces. fast-xml-parser
 * accepts damaged XML, and both it and its validator can only process a whole text in one call.
 *
 * A fragment is `{ xml, depth }`: a document of its own, whose first `depth` nested elements continue
 * those that the previous fragment left open. A long text is `{ plainText, depth }`.
 * No fragment ends inside an element named in the Set `atomicNames`. Yields the fraction read.
 */
export function* splitXml(text, { rootName, atomicNames, onFragment }) {
  const openNames = [];
  let startNames = [];
  let startIndex = 0;
  let index = 0;

  /** A fault in a text that lacks the end tag of its root is a consequence of the missing end. */
  function* createFaultError(faultIndex, cause) {
    return hasRootEndTag(text, rootName)
      ? yield* createXmlError(text, faultIndex, cause)
      : new FormatError('truncated', `The ${rootName} element is not closed`);
  }

  function* assertNoZeros(content) {
    if (content.includes('\0')) {
      const zeroIndex = startIndex + content.indexOf('\0');
      throw yield* createFaultError(zeroIndex, 'Zero bytes');
    }
  }

  function* endFragment() {
    const content = text.slice(startIndex, index);
    yield* assertNoZeros(content);
    const startTags = startNames.map((name) => `<${name}>`).join('');
    const endTags = openNames.reduce((tags, name) => `</${name}>${tags}`, '');
    onFragment({ xml: startTags + content + endTags, depth: startNames.length });
    startNames = [...openNames];
    startIndex = index;
    yield index / text.length;
  }

  /** The parser would copy a long text, such as the coordinates of a track, letter by letter. */
  function* emitLongText(endIndex) {
    const plainText = text.slice(index, endIndex);
    yield;
    if (plainText.includes('&')) {
      return;
    }
    yield* endFragment();
    yield* assertNoZeros(plainText);
    onFragment({ plainText, depth: openNames.length });
    startIndex = endIndex;
    yield;
  }

  const canEndFragment = () => !openNames.some((name) => atomicNames.has(getLocalName(name)));

  while (index < text.length) {
    const tagIndex = text.indexOf('<', index);
    if (tagIndex === -1) {
      break;
    }
    if (tagIndex - index > FRAGMENT_LENGTH && openNames.length > 0 && canEndFragment()) {
      yield* emitLongText(tagIndex);
    }
    TAG_PATTERN.lastIndex = tagIndex;
    const match = TAG_PATTERN.exec(text);
    index = match === null ? skipOtherMarkup(text, tagIndex) : TAG_PATTERN.lastIndex;
    if (index === -1) {
      throw yield* createFaultError(tagIndex, 'Unreadable tag');
    }
    if (match === null) {
      continue;
    }
    const startName = match[1];
    if (startName === undefined) {
      const expectedName = openNames.pop() ?? '';
      if (match[3] !== expectedName && getLocalName(match[3]) !== getLocalName(expectedName)) {
        throw yield* createFaultError(tagIndex, `Mismatched end tag ${match[3]}`);
      }
    } else {
      if (openNames.length === 0) {
        if (getLocalName(startName) !== rootName) {
          throw yield* createXmlError(text, tagIndex, `Element ${startName} outside the root`);
        }
        startIndex = tagIndex;
      }
      if (match[2] === '') {
        openNames.push(startName);
      }
    }
    if (openNames.length === 0 || (index - startIndex >= FRAGMENT_LENGTH && canEndFragment())) {
      yield* endFragment();
    }
  }
  if (openNames.length > 0) {
    throw yield* createFaultError(text.length, `Unclosed ${openNames.at(-1)}`);
  }
}
