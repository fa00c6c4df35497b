// The grammar tables' lists of Monier-Williams stems, a cross-check of the edition's labels.
import { expectCount, readCsv } from '../reading.js';

/** `folder` is the grammar tables' source folder. */
export function readStemLists(folder) {
  const read = (name) => readCsv(`${folder}/monier-williams/${name}.csv`);
  const stems = Map.groupBy(read('nominal-stems'), ({ stem }) => stem);
  expectCount('listed stems', stems.size, 170576);
  const indeclinables = new Set(read('indeclinables').map(({ name }) => name));
  const labelsOf = (key) => (stems.get(key) ?? []).map((row) => row.stem_genders);
  return {
    stems: [...stems.keys()],
    /** The genders that a key has as a noun. */
    listedGenders: (key) => [
      ...labelsOf(key)
        .filter((label) => label !== 'mfn')
        .join(''),
    ],
    listedLabels: labelsOf,
    listedLabel: (key) => labelsOf(key)[0] ?? (indeclinables.has(key) ? 'indecl' : null),
  };
}
