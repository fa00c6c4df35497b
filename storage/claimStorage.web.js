const PATIENCE_MS = 1500;
const RETRY_MS = 150;
const RETRIES = 30;

let ownership;

// A page that has just closed gives up its lock a moment before its files.
async function openWhenFree(open, retries) {
  try {
    return await open();
  } catch (error) {
    if (retries === 0 || !error.message.includes('createSyncAccessHandle')) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return openWhenFree(open, retries - 1);
  }
}

/** Only one tab can use the browser's databases: waits for that turn, then calls `open`. */
export async function claimStorage(open, { onWait }) {
  if (!window.isSecureContext) {
    throw new Error('A browser stores the dictionary only for an HTTPS or localhost address.');
  }
  ownership ??= new Promise((granted) => {
    navigator.locks.request('databases', () => new Promise(() => granted()));
  });
  const timer = setTimeout(onWait, PATIENCE_MS);
  await ownership;
  clearTimeout(timer);
  // Asks the browser not to evict the user's records when the disk fills.
  navigator.storage.persist();
  return openWhenFree(open, RETRIES);
}
