// Verbs of one spelling share a headword, except those that content/lexicon/verbs.tsv sets apart.
import { wordFrom } from './words.js';

/** `rows` come from corrections.js. The verb that is not named keeps the plain id. */
export function splitVerbs(wordsByKey, rows, records) {
  for (const { key, homonym } of rows.filter((row) => row.homonym)) {
    const homonyms = wordsByKey.get(key);
    const main = homonyms.find((word) => word.pos === 'verb' && !word.homonym);
    const senses = main.senses.filter(({ record }) => records[record].homonym === homonym);
    if (senses.length === 0) throw new Error(`There is no verb ${key} ${homonym}.`);
    const isRoot = records[senses[0].record].paragraphs[0].startsWith('Root');
    homonyms.push(wordFrom({ key, pos: 'verb', genders: [], isRoot, homonym }, senses));
    main.senses = main.senses.filter((sense) => !senses.includes(sense));
  }
}
