import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { CHROMIUM } from '../../tools/browser/chromium.js';
import { createDevice } from '../../tools/browser/session.js';
import { NEEDS_SOURCES } from './content.js';

export const NEEDS_BROWSER = { skip: CHROMIUM ? NEEDS_SOURCES.skip : 'needs Chromium' };

/**
 * Gives a suite a fresh install, launched, as `app.device` and `app.page`. The suite fails if the
 * app throws or tries to reach anything but its own files.
 */
export function useFreshInstall(options) {
  const app = {
    get page() {
      return app.device.page;
    },
  };
  before(async () => {
    app.device = await createDevice(options);
    await app.device.launch();
  });
  after(async () => {
    await app.device.dispose();
    assert.deepEqual(app.device.foreignRequests, []);
    assert.deepEqual(app.device.pageErrors, []);
  });
  return app;
}
