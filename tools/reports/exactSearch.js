// Looks up the grammar tables' Monier-Williams stems as a user would, typed in IAST.
import { keyToIast } from '../../sanskrit/transliterate.js';
import { readStemLists } from '../content/lexicon/stemLists.js';
import { sourceFolder } from '../content/pipeline/sources.js';

export const listedStems = () => readStemLists(sourceFolder('grammar-tables')).stems;

/** The stems for which search gives no exact match of that very spelling. */
export async function stemsNotFound(search, stems) {
  const missed = [];
  for (const stem of stems) {
    const { results } = await search.find(keyToIast(stem));
    const isExact = ({ match, headword }) => match === 'literal' && headword.key === stem;
    if (!results.some(isExact)) missed.push(stem);
  }
  return missed;
}
