/** A browser manages its own cache. */
export const discardAssetCopy = () => {};
