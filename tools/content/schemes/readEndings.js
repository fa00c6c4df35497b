// Reads content/schemes/endings (format: docs/grammar.md) into the engine's data: one paradigm for
// each word and gender, in SLP1, with all that it inherits filled in.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { createDeclension } from '../../../sanskrit/declension/index.js';
import { CASES } from '../../../sanskrit/features.js';
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { CONTENT_DIR } from '../../paths.js';

const UNCHANGED = '.';
const NO_FORM = '—';
const NO_ENDING = '∅';

/** The entries of all the YAML files in a folder of content/schemes, as [key of the word, entry]. */
export function readSchemeFiles(name) {
  const folder = path.join(CONTENT_DIR, 'schemes', name);
  return readdirSync(folder)
    .sort()
    .flatMap((file) => Object.entries(parse(readFileSync(path.join(folder, file), 'utf8'))))
    .map(([word, entry]) => [iastToKey(word), entry]);
}

const endingsOf = (cell) =>
  cell === NO_FORM ? [] : iastToKey(cell.replace(NO_ENDING, '')).split('/');

function tableOf(rows, inherited = []) {
  const table = [...inherited];
  for (const [cases, row] of Object.entries(rows)) {
    for (const index of cases.split(' ').map((name) => CASES.indexOf(name))) {
      table[index] = row
        .split(' ')
        .map((cell, number) => (cell === UNCHANGED ? table[index][number] : endingsOf(cell)));
    }
  }
  return table;
}

/** How the endings meet the stem. A word that says `drops` or `finals` leaves the other behind. */
function stemRulesOf({ drops, weak, compound, finals, closesAs, particle }, inherited = {}) {
  const rules = (drops && inherited.finals) || (finals && inherited.drops) ? {} : { ...inherited };
  if (drops) rules.drops = iastToKey(drops);
  if (finals) rules.finals = iastToKey(finals).split(' ');
  if (closesAs) rules.closesAs = iastToKey(closesAs);
  if (particle) rules.particle = iastToKey(particle);
  if (compound) rules.compound = endingsOf(compound);
  if (weak) rules.weak = Object.fromEntries(Object.entries(weak).map((p) => p.map(iastToKey)));
  return rules;
}

export function readEndings() {
  const words = new Map();
  const paradigms = [];
  const models = [];
  for (const [name, entry] of readSchemeFiles('endings')) {
    const parent = entry.like && words.get(iastToKey(entry.like));
    if (entry.like && !parent) throw new Error(`${entry.like} must come before words like it.`);
    const schemeId = entry.scheme ?? parent.schemeId;
    const rules = stemRulesOf(entry, parent?.rules);
    const tables = new Map();
    for (const genders of Object.keys(entry).filter((key) => /^([mfn]+|none)$/.test(key))) {
      for (const gender of genders === 'none' ? [genders] : genders) {
        const [inherited] = [
          parent?.tables.get(gender),
          ...[...tables.values()].slice(0, 1),
          ...(parent?.tables.values() ?? []),
        ].filter(Boolean);
        tables.set(gender, tableOf(entry[genders], inherited));
      }
    }
    for (const [gender, endings] of tables) {
      paradigms.push({ name, schemeId, gender, ...rules, endings });
    }
    words.set(name, { schemeId, rules, tables });
    if (entry.scheme) {
      const genders = entry.genders ? [...entry.genders] : [...tables.keys()].slice(0, 1);
      models.push({ id: schemeId, key: name, genders });
    }
  }
  return { paradigms, models };
}

export const readDeclension = () => createDeclension(readEndings().paradigms);
