import { strings } from '../../strings/index.js';

/** Whole megabytes, and tenths below ten. */
export const megabytesOf = (bytes) =>
  bytes < 1e7 ? Math.ceil(bytes / 1e5) / 10 : Math.round(bytes / 1e6);

export const sizeLabel = (bytes) => strings.downloads.megabytes(megabytesOf(bytes));
