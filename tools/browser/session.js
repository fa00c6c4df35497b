// Drives the exported web build in Chromium, from a plain static server, for tests and benchmarks.
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import serveStatic from 'serve-handler';
import { WEB_EXPORT_DIR } from '../paths.js';
import { CHROMIUM } from './chromium.js';

const PHONE = { width: 390, height: 844 };
const PATIENCE_MS = 60_000;
// Like any static host, it answers 304 for an unchanged file, so the browser keeps its compiled code.
const STATIC_HOST = { public: WEB_EXPORT_DIR, etag: true };

/**
 * A device with a fresh install. `launch` starts the browser and `quit` ends it; what the app
 * stored stays in between. `intercept(request, response)` returns true to answer in the server's place.
 * Requests beyond the app's own server are blocked, and listed in `foreignRequests`.
 */
export async function createDevice({
  locale = 'en-US',
  viewport = PHONE,
  intercept,
  ...options
} = {}) {
  const server = createServer((request, response) => {
    if (!intercept?.(request, response)) serveStatic(request, response, STATIC_HOST);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const profile = mkdtempSync(path.join(os.tmpdir(), 'sanskrit-reader-'));
  const url = `http://127.0.0.1:${server.address().port}/`;
  const isForeign = (address) => /^(http|ws)/.test(address) && !address.startsWith(url);

  const device = {
    url,
    foreignRequests: [],
    pageErrors: [],

    /** Starts the browser on a blank page. */
    async startBrowser() {
      device.context = await chromium.launchPersistentContext(profile, {
        executablePath: CHROMIUM,
        args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
        locale,
        viewport,
        hasTouch: true,
        ...options,
      });
      device.context.setDefaultTimeout(PATIENCE_MS);
      device.context.on('request', (request) => {
        if (isForeign(request.url())) device.foreignRequests.push(request.url());
      });
      device.context.on('weberror', (webError) => device.pageErrors.push(webError.error().message));
      [device.page] = device.context.pages();
      return device.page;
    },

    async launch() {
      const page = await device.startBrowser();
      await page.goto(url);
      await page.getByRole('tab').first().waitFor();
      return page;
    },

    quit: () => device.context?.close(),

    async dispose() {
      await device.quit();
      server.closeAllConnections();
      server.close();
      rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
    },
  };
  return device;
}

/** Slows the page's processor, as a stand-in for a phone. */
export async function slowDown(page, rate = 4) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate });
}
