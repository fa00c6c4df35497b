// A stand-in for what the phone's adapters use of expo-file-system, written from its source.
// As on iOS, a task's bytes reach their destination only when all have arrived.
import { hash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const Paths = { cache: null, availableDiskSpace: 2 ** 40 };

class Entry {
  constructor(...parts) {
    this.path = path.join(
      ...parts.map((part) => part.path ?? part.replace(/^file:.*/, fileURLToPath)),
    );
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
}

export class Directory extends Entry {
  list = () => fs.readdirSync(this.path).map((name) => new File(this, name));
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }
  bytes = async () => fs.readFileSync(this.path);
  digest = async () => hash('sha256', await this.bytes());
  delete = () => fs.rmSync(this.path);
  write = async (bytes, { append } = {}) =>
    fs.writeFileSync(this.path, bytes, { flag: append ? 'a' : 'w' });

  async move(destination) {
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }

  static createDownloadTask(url, file, { headers, onProgress, signal }) {
    const task = {
      response: { status: null, headers: {} },
      release() {},
      async downloadAsync() {
        const response = await fetch(url, { headers, signal });
        task.response = { status: response.status, headers: Object.fromEntries(response.headers) };
        if (!response.ok) throw new Error(`Unable to download a file: HTTP ${response.status}`);
        const chunks = [];
        let bytesWritten = 0;
        for await (const chunk of response.body) {
          chunks.push(chunk);
          onProgress({ bytesWritten: (bytesWritten += chunk.length) });
        }
        await file.write(Buffer.concat(chunks));
        return file;
      },
    };
    return task;
  }
}
