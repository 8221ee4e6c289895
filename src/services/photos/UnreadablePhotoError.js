/** The file is not an image, or no text was recognized in it. */
export class UnreadablePhotoError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'UnreadablePhotoError';
  }
}
