// What the four other dictionaries call each word: a check on the labels of this edition.
import { looseSpelling } from './lemmaSpellings.js';

/** A function from a key to its classes ('m', 'f', 'n', 'adj'…), once for each record that has one. */
export function createWitnesses(volumes) {
  const classesByKey = new Map();
  for (const record of volumes.flatMap(({ records }) => records)) {
    for (const { keys, classes } of [record, ...record.nested]) {
      if (!keys?.length) continue;
      const key = looseSpelling(keys[0]);
      classesByKey.set(key, [...(classesByKey.get(key) ?? []), ...classes]);
    }
  }
  return (key) => classesByKey.get(looseSpelling(key)) ?? [];
}
