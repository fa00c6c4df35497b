// Reads the paradigms that the sources give, each as { key, members, gender, pos, cells },
// where `cells` maps 'nom sg' and the like to forms as they stand before a pause.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CASES, NUMBERS } from '../../sanskrit/features.js';
import { sourceFolder } from '../../tools/content/pipeline/sources.js';
import { readCsv } from '../../tools/content/reading.js';

export const CELLS = CASES.flatMap((name) => NUMBERS.map((number) => `${name} ${number}`));

const inPausa = (form) => form.replace(/[sr]$/, 'H');
const formsOf = (cell) => (cell.match(/[a-zA-Z]+/g) ?? []).map(inPausa);
const readText = (...parts) =>
  readFileSync(path.join(sourceFolder('inflection-tables'), 'nominals', ...parts), 'utf8');

function tableOf(word, model, cells) {
  const members = word.split('-');
  const entries = cells.map((cell, index) => [CELLS[index], formsOf(cell)]);
  return {
    key: members.join(''),
    members,
    gender: model[0],
    pos: { pron: 'pronoun', card: 'numeral' }[model.slice(2)] ?? 'noun',
    cells: new Map(entries),
  };
}

/** Paradigms that were checked against printed grammars. */
export function checkedTables() {
  const text = readText('pysanskritv2', 'tables', 'decline_checks.txt');
  const blocks = text.matchAll(/^Declension of (\S+) (\S+)\s+((?:Case \d:.*\n?){8})/gm);
  return Array.from(blocks, ([, model, word, rows]) => {
    const cells = rows.match(/(?<=Case \d:).*/g).flatMap((row) => {
      const [singular = '', dual = '', plural = ''] = row.trim().split(/\s+/);
      return [singular, dual, plural];
    });
    return tableOf(word, model, cells);
  });
}

/** Pronouns, numerals and sakhi, from the same source. */
export const listedTables = () =>
  ['pron', 'card', 'irr'].flatMap((name) => {
    const lines = readText('pydecl', `decline_${name}_data.txt`).matchAll(/^(\w\S*),(\S+)\t(.*)/gm);
    return Array.from(lines, ([, word, model, cells]) => tableOf(word, model, cells.split(':')));
  });

const learnSanskritRows = (name) =>
  readCsv(path.join(sourceFolder('grammar-tables'), 'learnsanskrit.org', `${name}-inflected.csv`));

function cellsOfRows(rows, formOf) {
  const cellOf = (row) => `${CASES[row.case - 1]} ${NUMBERS['sdp'.indexOf(row.number)]}`;
  return new Map(Array.from(Map.groupBy(rows, cellOf), ([cell, own]) => [cell, own.map(formOf)]));
}

// Each file's part of speech; its irregular adjectives are numerals, but for mahat.
const LEARN_SANSKRIT_FILES = {
  'nouns-irregular': 'noun',
  'adjectives-irregular': 'numeral',
  pronouns: 'pronoun',
  sarvanamas: 'pronoun',
};

/** The whole words of learnsanskrit.org. */
export const learnSanskritTables = () =>
  Object.keys(LEARN_SANSKRIT_FILES).flatMap((name) => {
    const words = Map.groupBy(learnSanskritRows(name), (row) => `${row.stem} ${row.form_gender}`);
    return Array.from(words.values(), (rows) => ({
      key: rows[0].stem,
      gender: rows[0].form_gender,
      pos: LEARN_SANSKRIT_FILES[name],
      cells: cellsOfRows(rows, ({ form }) => inPausa(form)),
    }));
  });

/** One of learnsanskrit.org's tables of endings, on a word. */
export function endingsTable(key, stemType, gender) {
  const rows = learnSanskritRows('nominal-endings').filter(
    (row) => row.stem_type === stemType && row.form_gender === gender,
  );
  const base = key.slice(0, -stemType.length);
  return {
    key,
    gender,
    pos: 'noun',
    cells: cellsOfRows(rows, ({ ending }) => inPausa(base + ending)),
  };
}
