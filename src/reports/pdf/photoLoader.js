/** Embeds each photo once, and counts those that are unavailable. */
export function createPhotoLoader(document, readPhotoBytes) {
  const imagesById = new Map();

  async function embedPhoto(photo) {
    const bytes = await readPhotoBytes(photo);
    if (!bytes) return null;
    // pdf-lib ignores a view's byteOffset, hence the copy. It rejects a file that is not a valid JPEG.
    return document.embedJpg(new Uint8Array(bytes)).catch(() => null);
  }

  return {
    /** Resolves to a PDFImage, or to null when the photo is unavailable. */
    async loadImage(photo) {
      if (!imagesById.has(photo.id)) imagesById.set(photo.id, await embedPhoto(photo));
      return imagesById.get(photo.id);
    },

    countMissingPhotos: () => [...imagesById.values()].filter((image) => image === null).length,
  };
}
