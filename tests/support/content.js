import { readManifest } from '../../tools/content/buildContent.js';

/** Options for a test or suite that needs the full content: it is skipped, and says so, without it. */
export const NEEDS_SOURCES = {
  skip:
    readManifest()?.starter === false ? false : 'needs the sources; this is the starter content',
};

/** Options for fast-check: the same cases on every run. */
export const SEEDED = { seed: 20270106, numRuns: 500 };
