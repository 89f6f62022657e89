/** A refusal of a file. The app translates `code` with the values in `details`, and never shows `message`. */
export class FileError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'FileError';
    this.code = code;
    this.details = details;
  }
}
