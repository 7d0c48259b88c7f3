/** In the browser a photo is only ever in memory, so none is left to delete. */
export const sweepLicensePhotos = async (): Promise<void> => {};
