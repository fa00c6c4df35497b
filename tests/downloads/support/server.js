import { once } from 'node:events';
import { createServer } from 'node:http';
import serveStatic from 'serve-handler';
import { PUBLISHED } from './packs.js';

/**
 * A static server of the test packs on the loopback. While `misbehave(request, response)` is set, it
 * answers for the packs' bodies in the server's place, unless it returns false.
 */
export async function startServer(test) {
  const host = { requests: [], misbehave: null, misbehaveForHeads: null };
  const server = createServer((request, response) => {
    const isHead = request.url.endsWith('.json');
    host.requests.push({ isHead, start: rangeOf(request).start });
    const misbehave = isHead ? host.misbehaveForHeads : host.misbehave;
    if (!misbehave || misbehave(request, response) === false) {
      serveStatic(request, response, { public: PUBLISHED });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  test.after(() => server.close().closeAllConnections());
  host.baseUrl = `http://127.0.0.1:${server.address().port}`;
  host.startsAskedFor = () =>
    host.requests.filter(({ isHead }) => !isHead).map(({ start }) => start);
  return host;
}

function rangeOf(request) {
  const [, start, last] = request.headers.range?.match(/(\d+)-(\d+)?/) ?? [];
  return { start: Number(start ?? 0), end: last ? Number(last) + 1 : Infinity };
}

/** Answers with the range of `bytes` asked for, but at offset `upTo` calls `then(response)`. */
export const sending =
  (bytes, { upTo = Infinity, then } = {}) =>
  (request, response) => {
    const { start, end: asked } = rangeOf(request);
    const end = Math.min(asked, bytes.length);
    response.writeHead(request.headers.range ? 206 : 200, {
      'Content-Length': end - start,
      'Content-Range': `bytes ${start}-${end - 1}/${bytes.length}`,
    });
    if (end <= upTo) response.end(bytes.subarray(start, end));
    else response.write(bytes.subarray(start, Math.max(start, upTo)), () => then?.(response));
  };

export const hangUp = (response) => response.socket?.end();
