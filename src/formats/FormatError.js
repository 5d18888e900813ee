/** Unreadable input. The user sees the translation `files.errors.<code>`, filled with `values`. */
export class FormatError extends Error {
  constructor(code, message, values = {}) {
    super(message);
    this.name = 'FormatError';
    this.code = code;
    this.values = values;
  }
}
