// Packs on their way in, on a phone. The web twin and nodePackFiles.js offer the same.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'packs');
const fileOf = (name) => new File(folder(), name);

export const packFiles = {
  fileOf,
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity, // Null when iOS cannot tell.
  names: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  size: async (name) => (fileOf(name).exists ? fileOf(name).size : 0),
  sha256: (name) => fileOf(name).digest('SHA-256'),

  async remove(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },

  /** Makes the file's tables readable through `database` as those of `pack`. */
  attach: (name, database) =>
    database.run('ATTACH ? AS pack', [decodeURIComponent(new URL(fileOf(name).uri).pathname)]),
};
