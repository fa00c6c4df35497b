// The corpus's words as readings, tagged as the grammar tags them.
//
//   readings       the distinct ones: { form, headwordId, lemma, tag, count }
//   readingOfWord  for each of the corpus's `words`, an index into `readings`, or -1 if it has none
import { attestedReadings } from '../forms/attested.js';

export const needs = ['corpus', 'corpus-forms', 'headwords', 'stems'];

export const run = ({ resultOf }) => attestedReadings(...needs.map((name) => resultOf(name)));
export const runStarter = () => null;
