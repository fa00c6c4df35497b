// The one state machine for volumes and illustration packs; docs/downloads.md has its table.
import { fromByteArray } from 'base64-js';
import { createQueue } from '../../storage/queue.js';
import { readCatalogue, spaceNeededFor } from './catalogue.js';
import { createPackStore } from './store.js';
import { createTransfer, isOutOfSpace } from './transfer.js';
import { createVolumes } from './volumes.js';

// Tidying that fails is done again at the next launch.
const leaveForNextLaunch = () => {};

const LOST = { status: 'notInstalled', problem: 'lost' };

/** What a saved state means for the packs of this content, which an update may have changed. */
function restoredState(saved, pack) {
  if (saved.sha256 === pack.sha256) return saved;
  const wasWanted = ['installed', 'downloading'].includes(saved.status);
  return { status: 'notInstalled', problem: wasWanted ? 'outdated' : saved.problem };
}

/**
 * `onChange(id, state)` hears each pack's first state and every change to it. A state is
 * { sizeBytes, status, problem, step, progress }. Unfinished downloads go on by themselves.
 */
export async function openDownloads({ content, databaseFile, files, isOnline, onChange, ...link }) {
  // Before launch is over, there is no telling which packs a damaged database held.
  let whenUnsaved = { status: 'notInstalled' };
  let onLoss = () => (whenUnsaved = LOST);
  const store = createPackStore({ databaseFile, files, onLoss: () => onLoss() });
  await store.open();
  const transfer = createTransfer({ files, isOnline, ...link });
  const [catalogue, savedStates] = await Promise.all([readCatalogue(content), store.savedStates()]);
  // The screen follows a tap at once; a pack's work on files and rows follows in order.
  const packs = new Map(catalogue.map((pack) => [pack.id, { ...pack, inTurn: createQueue() }]));

  const has = (id, ...statuses) => statuses.includes(packs.get(id)?.state.status);

  function show(pack, { status, problem = null, step = null, progress = 0 }) {
    pack.state = { sizeBytes: pack.sizeBytes, status, problem, step, progress };
    onChange(pack.id, pack.state);
  }

  async function problemOf(error, pack) {
    const isTight = await files
      .freeBytes()
      .then((free) => free < pack.sizeBytes, leaveForNextLaunch);
    return isTight || isOutOfSpace(error) ? 'noSpace' : (error.problem ?? 'notSaved');
  }

  async function install(pack, signal) {
    function report(step, share) {
      const progress = Math.floor(share * 100) / 100;
      const isNews = step !== pack.state.step || progress !== pack.state.progress;
      if (isNews && !signal.aborted) show(pack, { status: 'downloading', step, progress });
    }

    let problem = null;
    try {
      await store.saveState(pack, 'downloading');
      await store.removeRows(pack.id);
      await transfer(pack, report, signal);
      await store.install(pack, signal);
    } catch (error) {
      problem = await problemOf(error, pack);
    }
    await files.remove(pack.remotePath).catch(leaveForNextLaunch);
    if (problem && !signal.aborted) {
      await store.saveState(pack, 'failed', problem).catch(leaveForNextLaunch);
    }
    if (!signal.aborted) show(pack, { status: problem ? 'failed' : 'installed', problem });
  }

  function start(pack) {
    const job = new AbortController();
    pack.abort = () => job.abort();
    show(pack, { status: 'downloading', step: 'receiving' });
    pack.inTurn(() => install(pack, job.signal));
  }

  async function removeStrayFiles(wanted) {
    for (const name of await files.names()) {
      if (!wanted.some(({ remotePath }) => remotePath === name)) await files.remove(name);
    }
  }

  /** Removes the rows that a quit or an update left behind. */
  async function tidy(saved) {
    // Rows that are about to go must not pass for installed should their edition come back.
    if (saved.status === 'installed') await store.saveState(saved, 'notInstalled', 'outdated');
    await store.removeRows(saved.id);
  }

  /** A pack that was importing as the database was replaced may be whole in the new one. */
  async function showIfLost(pack) {
    if (!has(pack.id, 'installed')) return;
    if (!(await store.savedStates()).some(({ id }) => id === pack.id)) show(pack, LOST);
  }

  for (const pack of packs.values()) {
    const saved = savedStates.find(({ id }) => id === pack.id);
    show(pack, saved ? restoredState(saved, pack) : whenUnsaved);
  }
  onLoss = () => packs.forEach((pack) => pack.inTurn(() => showIfLost(pack)));
  const unfinished = [...packs.values()].filter(({ id }) => has(id, 'downloading'));
  // The starter content has no packs. It stands in for the full content, whose downloads stay.
  const tidied =
    packs.size > 0 &&
    Promise.allSettled([
      removeStrayFiles(unfinished),
      ...savedStates.filter(({ id }) => !has(id, 'installed')).map(tidy),
    ]);
  for (const pack of packs.values()) pack.inTurn(() => tidied);
  unfinished.forEach(start);

  return {
    volumes: createVolumes({ read: store.read, isInstalled: (id) => has(id, 'installed') }),

    /** Download and Retry. Returns null, or why nothing was started: 'offline' or 'noSpace'. */
    async download(id) {
      const pack = packs.get(id);
      const canStart = () => has(id, 'notInstalled', 'failed');
      if (!canStart()) return null;
      if (!(await isOnline())) return 'offline';
      if ((await files.freeBytes()) < spaceNeededFor(pack)) return 'noSpace';
      if (canStart()) start(pack);
      return null;
    },

    async cancel(id) {
      if (!has(id, 'downloading')) return;
      const pack = packs.get(id);
      pack.abort();
      show(pack, { status: 'notInstalled' });
      await pack.inTurn(async () => {
        await store.saveState(pack, 'notInstalled');
        // The import may have been committing as the user cancelled.
        await store.removeRows(id);
      });
    },

    /** The base dictionary is not a pack, so it cannot be removed. */
    async remove(id) {
      const pack = packs.get(id);
      if (!has(id, 'installed')) return;
      await pack.inTurn(async () => {
        if (!has(id, 'installed')) return;
        await store.saveState(pack, 'notInstalled');
        show(pack, { status: 'notInstalled' });
        await store.removeRows(id);
      });
    },

    /** An image URI, or null. */
    async picture(packId, pictureId) {
      if (!has(packId, 'installed')) return null;
      const sql = 'SELECT jpeg FROM picture WHERE pack_id = ? AND id = ?';
      const [picture] = await store.read(sql, [packId, pictureId]);
      return picture ? `data:image/jpeg;base64,${fromByteArray(picture.jpeg)}` : null;
    },

    /** Resolves when the work begun so far has ended. */
    idle: () => Promise.all([...packs.values()].map(({ inTurn }) => inTurn(() => {}))),
  };
}
