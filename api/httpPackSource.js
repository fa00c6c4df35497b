// A PackSource has two methods:
//   head(remotePath, signal) gives { sizeBytes, sha256 };
//   get(remotePath, onProgress, signal) continues the saved file of that name to its end, telling
//   `onProgress` how many of its bytes have arrived.
// When the server refuses, the error has its `status`.

const BYTES_PER_WRITE = 1 << 20;

export const PARTIAL_CONTENT = 206;

export const refusal = (status) => Object.assign(new Error(`HTTP ${status}`), { status });

export function createHttpPackSource({ baseUrl, files }) {
  async function request(remotePath, signal, headers) {
    const options = { signal, headers, cache: 'no-store', credentials: 'omit' };
    const response = await fetch(`${baseUrl}/${remotePath}`, options);
    if (!response.ok) throw refusal(response.status);
    return response;
  }

  return {
    head: async (remotePath, signal) => (await request(`${remotePath}.json`, signal)).json(),

    async get(remotePath, onProgress, signal) {
      let saved = await files.size(remotePath);
      const response = await request(remotePath, signal, saved ? { Range: `bytes=${saved}-` } : {});
      if (response.status !== PARTIAL_CONTENT) {
        await files.remove(remotePath);
        saved = 0;
      }

      let received = saved;
      const chunks = [];
      async function save() {
        if (chunks.length > 0) await files.write(remotePath, saved, new Blob(chunks.splice(0)));
        saved = received;
      }

      const reader = response.body.getReader();
      try {
        for (let read = await reader.read(); !read.done; read = await reader.read()) {
          chunks.push(read.value);
          received += read.value.length;
          if (received - saved >= BYTES_PER_WRITE) await save();
          onProgress(received);
        }
      } finally {
        await save();
      }
    },
  };
}
