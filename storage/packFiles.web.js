// A browser keeps what was written to a file only once it is closed. So that a download outlives
// its tab, a pack is a folder of parts, each named by its offset.
import { backupDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';

const CREATE = { create: true };

const packsFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('packs', CREATE);

const folderOf = async (name) => (await packsFolder()).getDirectoryHandle(name, CREATE);

async function read(name) {
  const handles = await Array.fromAsync((await folderOf(name)).values());
  const parts = handles.filter((part) => /^\d+$/.test(part.name)).sort((a, b) => a.name - b.name);
  return new Blob(await Promise.all(parts.map((part) => part.getFile())));
}

export const packFiles = {
  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  names: async () => Array.fromAsync((await packsFolder()).keys()),

  size: async (name) => (await read(name)).size,

  async sha256(name) {
    const digest = await crypto.subtle.digest('SHA-256', await (await read(name)).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },

  async write(name, offset, blob) {
    const part = await (await folderOf(name)).getFileHandle(String(offset), CREATE);
    await blob.stream().pipeTo(await part.createWritable());
  },

  async remove(name) {
    await folderOf(name);
    await (await packsFolder()).removeEntry(name, { recursive: true });
  },

  // Through memory, since SQLite cannot see these files and has only six of its own.
  async attach(name, database) {
    const bytes = new Uint8Array(await (await read(name)).arrayBuffer());
    const sourceDatabase = await deserializeDatabaseAsync(bytes);
    try {
      await database.exec("ATTACH ':memory:' AS pack");
      await backupDatabaseAsync({
        sourceDatabase,
        destDatabase: database.sqlite,
        destDatabaseName: 'pack',
      });
    } finally {
      await sourceDatabase.closeAsync();
    }
  },
};
