// Brings one pack's file onto the device, whole and verified, through interruptions.

const SILENT_TICKS_ALLOWED = 30;
const FRUITLESS_TRIES_ALLOWED = 3;

/** A failure that trying again at once would not mend. `problem` names it for the user. */
const failure = (problem) => Object.assign(new Error(problem), { problem });

/** Only the error tells in Chromium, which reports a made-up figure as its free space. */
export const isOutOfSpace = ({ name, message }) =>
  /quota|no space|disk is full/i.test(`${name} ${message}`);

export function createTransfer({ source, files, isOnline, tickMs = 1000 }) {
  const tick = () => new Promise((resolve) => setTimeout(resolve, tickMs));

  /** One try, abandoned if the server falls silent. */
  async function receive(pack, report, signal) {
    const attempt = new AbortController();
    const abandon = () => attempt.abort();
    // Ticks are counted, not the clock, which runs on while the app is suspended.
    let silentTicks = 0;
    const watch = setInterval(() => ++silentTicks > SILENT_TICKS_ALLOWED && abandon(), tickMs);
    signal.addEventListener('abort', abandon);
    if (signal.aborted) abandon();

    function onProgress(bytes) {
      silentTicks = 0;
      report('receiving', Math.min(1, bytes / pack.sizeBytes));
    }

    try {
      const { sha256 } = await source.head(pack.remotePath, attempt.signal);
      if (sha256 !== pack.sha256) throw failure('otherContent');
      await source.get(pack.remotePath, onProgress, attempt.signal);
    } catch (error) {
      if (isOutOfSpace(error)) throw failure('noSpace');
      if (!error.status) throw error;
      throw failure({ 404: 'missing', 416: 'damaged' }[error.status] ?? 'refused');
    } finally {
      clearInterval(watch);
      signal.removeEventListener('abort', abandon);
      abandon();
    }
  }

  /** Goes on from the saved bytes for as long as tries bring new ones. Offline, it waits. */
  async function receiveWhole(pack, report, signal) {
    let mostSaved = 0;
    let fruitlessTries = 0;
    while (!signal.aborted) {
      const saved = await files.size(pack.remotePath);
      if (saved >= pack.sizeBytes) return;
      if (saved > mostSaved) [mostSaved, fruitlessTries] = [saved, 0];
      const isConnected = await isOnline();
      report(isConnected ? 'receiving' : 'waiting', saved / pack.sizeBytes);
      if (isConnected) {
        if (fruitlessTries++ === FRUITLESS_TRIES_ALLOWED) throw failure('unreachable');
        try {
          return await receive(pack, report, signal);
        } catch (error) {
          if (error.problem || signal.aborted) throw error;
        }
      }
      await tick();
    }
    throw new Error('The download was cancelled.');
  }

  /** `report(step, progress)` hears of 'receiving', 'waiting' and at last 'installing'. */
  return async function transfer(pack, report, signal) {
    if (!source) throw failure('noAddress');
    await receiveWhole(pack, report, signal);
    report('installing', 1);
    const isWhole = (await files.size(pack.remotePath)) === pack.sizeBytes;
    if (!isWhole || (await files.sha256(pack.remotePath)) !== pack.sha256) throw failure('damaged');
  };
}
