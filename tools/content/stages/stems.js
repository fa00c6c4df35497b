// Every form that the grammar makes of a headword, as stems and shared sets of endings.
//
//   stems       { key, headwordId, tag, endingSet, lemmaCount }
//   endingSets  for each set, a Map from an ending to its tags
import { packStemEntries } from '../../../services/forms/records.js';
import { STEM_SCHEMA } from '../../../storage/schema/forms.js';
import { collectStems } from '../forms/collectStems.js';
import { readDeclension } from '../schemes/readEndings.js';
import { inflectVerbs } from '../verbs/inflectVerbs.js';

export const needs = ['headwords', 'verbs'];
export const files = ['schemes/endings'];

export function run({ resultOf, tables }) {
  const declension = readDeclension();
  const verbs = inflectVerbs(resultOf('verbs'), declension);
  const { stems, endingSets } = collectStems(resultOf('headwords').headwords, verbs, declension);

  const byKey = Map.groupBy(stems, ({ key }) => key);
  const usedSets = [...new Set(stems.map(({ endingSet }) => endingSet))].sort((a, b) => a - b);
  tables.create(STEM_SCHEMA);
  tables.insert(
    'stem',
    [...byKey.keys()].sort().map((key) => ({ key, entries: packStemEntries(byKey.get(key)) })),
  );
  tables.insert(
    'ending_set',
    usedSets.map((id) => ({ id, endings: JSON.stringify([...endingSets[id]]) })),
  );
  return { stems, endingSets };
}
