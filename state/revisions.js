import { create } from 'zustand';
import { saved } from './toast.js';

/** A hook for a number that rises with each change to some records: a reason to read them again. */
export const createRevision = () => create(() => 0);

/** Waits for a write, raises the revision, and resolves to whether the write succeeded. */
export async function change(revision, write) {
  const isSaved = await saved(write);
  revision.setState((count) => count + 1, true);
  return isSaved;
}
