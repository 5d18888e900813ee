/**
 * Input that cannot be read, or output that could not be read back. The user sees the translation
 * `files.errors.<code>`, filled with `values`; a code that contains a dot is a complete key.
 */
export class FormatError extends Error {
  constructor(code, message, values = {}) {
    super(message);
    this.name = 'FormatError';
    this.code = code;
    this.values = values;
  }
}
