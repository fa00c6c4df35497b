import { randomUUID } from 'expo-crypto';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';
import { FONT_FILES } from '../assets/fonts.js';
import { createServices } from '../services/index.js';
import { openUserRecords } from '../services/userRecords.js';
import { isStarterContent, openBundledContent } from '../storage/bundledContent.js';
import { claimStorage } from '../storage/claimStorage';
import { openExpoDatabase } from '../storage/expoDatabase.js';
import { startDownloads } from './downloads.js';
import { services } from './services.js';
import { useSettings } from './settings.js';

/** `stage` is 'opening', 'waitingForTab', 'copying', 'failed' or 'ready'. */
export const useLaunch = create(() => ({ stage: 'opening', error: null, isStarterContent }));

const enter = (stage, error = null) => useLaunch.setState({ stage, error });

async function openStorage() {
  const user = await claimStorage(() => openExpoDatabase('user.db'), {
    onWait: () => enter('waitingForTab'),
  });
  const [records, content] = await Promise.all([
    openUserRecords({ user, newId: randomUUID }),
    openBundledContent({ onCopy: () => enter('copying') }),
  ]);
  const [volumes, settings] = await Promise.all([
    startDownloads({ content }),
    records.settings.read(),
  ]);
  Object.assign(services, records, createServices({ content, volumes }));
  useSettings.setState(settings);
  // The indexes load while the first screen is drawn. A failure shows at their first use.
  services.search
    .prepare()
    .then(services.analyzer.prepare)
    .catch(() => {});
}

export async function launch() {
  enter('opening');
  try {
    await Promise.all([loadAsync(FONT_FILES), openStorage()]);
    enter('ready');
  } catch (error) {
    enter('failed', error);
  }
}
