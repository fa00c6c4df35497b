/** The packs that were built with this content. */
export const readCatalogue = (content) =>
  content.all('SELECT id, remote_path AS remotePath, size_bytes AS sizeBytes, sha256 FROM pack');

/** Room for the pack's file and for its imported rows. */
export const spaceNeededFor = ({ sizeBytes }) => sizeBytes * 2;
