/** A fault that prevents importing the whole file. `message` is shown to the user. */
export class ImportFileError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ImportFileError';
    this.code = code;
  }
}
