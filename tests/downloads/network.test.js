import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { launch, until } from './support/app.js';
import { APTE, FRIS } from './support/packs.js';
import { phone, web } from './support/platforms.js';
import { hangUp, sending, startServer } from './support/server.js';

// Past the phone's first range, so that either source has saved bytes to go on from.
const LATE = APTE.sizeBytes - 100_000;
const MEGABYTE = 1 << 20;

for (const [name, platformAt] of Object.entries({ web, phone })) {
  describe(`the ${name} PackSource`, () => {
    async function connect(t, tickMs = 100) {
      const server = await startServer(t);
      const options = { platform: platformAt(server.baseUrl), tickMs };
      return { server, options, app: await launch(options) };
    }

    /** Starts a download whose server falls silent near the end, and waits for that. */
    async function downloadMost(t) {
      const { server, app, options } = await connect(t, 1000);
      server.misbehave = sending(APTE.bytes, { upTo: LATE });
      await app.download(APTE.id);
      await until(() => app.states.apte.progress >= 0.98);
      server.misbehave = null;
      return { server, app, options };
    }

    async function quitNearTheEnd(t) {
      const { server, app, options } = await downloadMost(t);
      const folder = app.filesAtQuit();
      await app.cancel(APTE.id);
      server.requests = [];
      return { server, options: { ...options, folder, tickMs: 100 } };
    }

    test('installs a pack, with rising progress', async (t) => {
      const { app } = await connect(t);
      await app.install(APTE);
      await app.assertEndsAs(APTE, 'installed');
      const shares = app.changes.filter(({ step }) => step).map(({ progress }) => progress);
      assert.ok(new Set(shares).size > 10);
      assert.deepEqual(shares, shares.toSorted());
      assert.equal(shares.at(-1), 1);
    });

    for (const [status, problem] of [
      [404, 'missing'],
      [500, 'refused'],
    ]) {
      for (const hook of ['misbehave', 'misbehaveForHeads']) {
        const part = hook === 'misbehave' ? 'pack' : 'head';
        test(`fails on a ${status} for the ${part}, and Retry installs it`, async (t) => {
          const { server, app } = await connect(t);
          server[hook] = (_, response) => response.writeHead(status).end('No');
          await app.install(FRIS);
          await app.assertEndsAs(FRIS, 'failed', problem);
          server[hook] = null;
          await app.install(FRIS);
          await app.assertEndsAs(FRIS, 'installed');
        });
      }
    }

    test('refuses a pack built for other content before fetching it', async (t) => {
      const { server, app } = await connect(t);
      server.misbehaveForHeads = (_, response) => response.end(JSON.stringify({ sha256: 'other' }));
      await app.install(FRIS);
      await app.assertEndsAs(FRIS, 'failed', 'otherContent');
      assert.deepEqual(server.startsAskedFor(), []);
    });

    for (const [fault, bytes] of Object.entries({
      'a wrong checksum': Buffer.from(APTE.bytes).fill(1, LATE, LATE + 1),
      'a truncated pack': APTE.bytes.subarray(0, LATE),
    })) {
      test(`refuses ${fault}`, async (t) => {
        const { server, app } = await connect(t);
        server.misbehave = sending(bytes);
        await app.install(APTE);
        await app.assertEndsAs(APTE, 'failed', 'damaged');
      });
    }

    test('goes on from the saved bytes after an error midway', async (t) => {
      const { server, app } = await connect(t);
      function hangUpOnce(response) {
        server.misbehave = null;
        hangUp(response);
      }
      server.misbehave = sending(APTE.bytes, { upTo: LATE, then: hangUpOnce });
      await app.install(APTE);
      await app.assertEndsAs(APTE, 'installed');
      assert.ok(server.startsAskedFor().at(-1) > MEGABYTE);
    });

    test('fails when the error midway comes back each time', async (t) => {
      const { server, app } = await connect(t);
      server.misbehave = sending(APTE.bytes, { upTo: LATE, then: hangUp });
      await app.install(APTE);
      await app.assertEndsAs(APTE, 'failed', 'unreachable');
    });

    test('fails when the server stalls', async (t) => {
      const { server, app } = await connect(t, 5);
      server.misbehave = sending(APTE.bytes, { upTo: MEGABYTE });
      await app.install(APTE);
      await app.assertEndsAs(APTE, 'failed', 'unreachable');
    });

    test('Cancel stops a stalled transfer and removes its bytes', async (t) => {
      const { app } = await downloadMost(t);
      await app.cancel(APTE.id);
      await app.assertEndsAs(APTE, 'notInstalled');
    });

    test('after a quit, waits for a connection and asks only for the rest', async (t) => {
      const { server, options } = await quitNearTheEnd(t);
      const app = await launch({ ...options, online: false });
      await until(() => app.states.apte.step === 'waiting');
      assert.ok(app.states.apte.progress > 0.5);
      assert.deepEqual(server.requests, []);
      app.online = true;
      await app.assertEndsAs(APTE, 'installed');
      assert.ok(server.startsAskedFor().every((start) => start > APTE.sizeBytes / 2));
    });

    test('starts afresh when the server ignores Range', async (t) => {
      const { server, options } = await quitNearTheEnd(t);
      server.misbehave = (_, response) => response.end(APTE.bytes);
      await (await launch(options)).assertEndsAs(APTE, 'installed');
      assert.equal(server.startsAskedFor().length, 1);
    });

    test('takes two downloads at once, of which one fails', async (t) => {
      const { server, app } = await connect(t);
      server.misbehave = ({ url }, response) =>
        url.includes('fris') && response.writeHead(500).end();
      await Promise.all([app.download(APTE.id), app.download(FRIS.id)]);
      await app.assertEndsAs(APTE, 'installed');
      await app.assertEndsAs(FRIS, 'failed', 'refused');
    });
  });
}
