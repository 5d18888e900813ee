// At four bytes a character, this leaves room for a counter and an extension within 255 bytes.
const MAX_BASE_NAME_LENGTH = 56;

// Control characters, lone surrogates, and what Windows, Android or iOS forbid in a name.
const FORBIDDEN_CHARACTER_PATTERN = /[^ -~\u00A0-\uD7FF\uE000-\u{10FFFF}]|["*<>?|%#]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;
const EXTENSION_PATTERN = /\.([a-z][a-z\d]{1,6})$/i;

/** Returns `{ baseName, extension }`. The extension is in lower case, and empty if there is none. */
export function splitFileName(fileName) {
  return {
    baseName: fileName.replace(EXTENSION_PATTERN, ''),
    extension: EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? '',
  };
}

/** Returns user text as a name that every file system accepts. The result can be empty. */
export function sanitizeBaseName(text) {
  const cleanText = text
    .replace(/[/\\:]/g, '-')
    .replace(FORBIDDEN_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .-]+/, '');
  return Array.from(cleanText)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[ .]+$/, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_');
}
