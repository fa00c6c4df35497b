// Every form that the grammar makes of a headword, as stems and shared sets of endings.
//
//   stems       { key, headwordId, tag, endingSet, lemmaCount }
//   endingSets  for each set, a Map from an ending to its tags
import { collectStems } from '../forms/collectStems.js';
import { writeStems } from '../forms/writeStems.js';
import { readDeclension } from '../schemes/readEndings.js';
import { inflectVerbs } from '../verbs/inflectVerbs.js';

export const needs = ['headwords', 'verbs'];
export const files = ['schemes/endings'];

export function run({ resultOf, tables }) {
  const declension = readDeclension();
  const { headwords } = resultOf('headwords');
  const stems = collectStems(headwords, inflectVerbs(resultOf('verbs'), declension), declension);
  writeStems(tables, stems, headwords);
  return stems;
}
