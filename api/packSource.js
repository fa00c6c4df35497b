// The phone's PackSource. The system's download tasks go on in the background, but on iOS a task's
// bytes are lost with the process. So a pack comes in ranges, each added to the saved file.
import { File } from 'expo-file-system';
import { createHttpPackSource, PARTIAL_CONTENT, refusal } from './httpPackSource.js';

const BYTES_PER_RANGE = 8 << 20;

/** Returns the response, whose body is then in `file`. */
async function download(url, file, options) {
  const task = File.createDownloadTask(url, file, options);
  try {
    await new Promise((resolve, reject) => {
      // On Android a task that is cancelled between two reads never settles.
      options.signal.addEventListener('abort', () => reject(new Error('Cancelled')));
      task.downloadAsync().then(resolve, reject);
    });
    return task.response;
  } catch (error) {
    throw task.response.status >= 400 ? refusal(task.response.status) : error;
  } finally {
    task.release();
  }
}

export function createPackSource({ baseUrl, files }) {
  /** Saves the next range, and tells whether more follow. */
  async function getRange(remotePath, onProgress, signal) {
    const saved = await files.size(remotePath);
    const range = files.fileOf(`${remotePath}.range`);
    const whole = files.fileOf(remotePath);
    try {
      const { status, headers } = await download(`${baseUrl}/${remotePath}`, range, {
        headers: { Range: `bytes=${saved}-${saved + BYTES_PER_RANGE - 1}` },
        onProgress: ({ bytesWritten }) => onProgress(saved + bytesWritten),
        signal,
      });
      if (status !== PARTIAL_CONTENT) {
        await range.move(whole, { overwrite: true });
        return false;
      }
      // On iOS, appending to a full disk ends the app.
      if ((await files.freeBytes()) < 2 * range.size) throw new Error('The disk is full.');
      await whole.write(await range.bytes(), { append: true });
      return whole.size < Number(new Headers(headers).get('Content-Range').split('/')[1]);
    } finally {
      await files.remove(`${remotePath}.range`);
    }
  }

  return {
    head: createHttpPackSource({ baseUrl, files }).head,
    async get(remotePath, onProgress, signal) {
      while (await getRange(remotePath, onProgress, signal));
    },
  };
}
