// Every verb headword, filed under its root. verbs/inflectVerbs.js spells out their forms.
//
//   roots      { root, inflections (the tables' forms and participles), the stems and voices from
//              which the rest is made, verbs: [{ headwordId, preverbs, traits, derivations }] }
//   hasTables  false in the starter content, which conjugates by rule alone
import { collectVerbs } from '../verbs/collectVerbs.js';
import { readTables } from '../verbs/readTables.js';

export const sources = ['inflection-tables', 'grammar-tables'];
export const files = ['verb-forms.tsv'];
export const needs = ['headwords'];

export const run = ({ source, resultOf }) =>
  collectVerbs(resultOf('headwords').headwords, readTables(source));

export const runStarter = ({ resultOf }) =>
  collectVerbs(resultOf('headwords').headwords, new Map());
