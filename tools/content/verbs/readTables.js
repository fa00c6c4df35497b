// Reads the Sanskrit Heritage conjugations, participles, absolutives and infinitives, root by root.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { finiteForms } from '../../../sanskrit/conjugation/endings.js';
import { joinWithRetroflexion } from '../../../sanskrit/internalSandhi.js';
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { CONTENT_DIR } from '../../paths.js';
import { expectCount, readCsv, readTsv } from '../reading.js';

const TENSES = {
  pr: 'present',
  im: 'imperfect',
  ip: 'imperative',
  op: 'optative',
  prf: 'perfect',
  aor: 'aorist',
  fut: 'future',
  pef: 'periphrasticFuture',
  cnd: 'conditional',
  ben: 'benedictive',
  inj: 'injunctive',
};
const VOICES = { P: 'active', A: 'middle', Q: 'passive' };
const PARTICIPLE_TENSES = { pres: 'present', fut: 'future', perf: 'perfect', past: 'past' };
const PARTICIPLE_VOICES = { para: 'active', active: 'active', atma: 'middle', pass: 'passive' };
const CLASSES_IN_AT = { 1: 'thematic', 3: 'reduplicated', 4: 'thematic', 6: 'either' };
const DERIVED_CLASSES = ['10', '11'];

// root, tense, class, voice and nine cells: "gam pr 1P:[gacCati gacCataH …]"
const TABLE = /^(\S+) (\w+) (\d*)_?([PAQ]):\[(.*)\]$/;

const cellsOf = (text) =>
  text
    .replace(/\((.*?)\)/g, (_, forms) => forms.replaceAll(' ', '/'))
    .replace(/[rs]\b/g, 'H')
    .split(' ')
    .map((cell) => cell.replace('?', ''));

function readConjugations(folder, rootOf) {
  const lines = readdirSync(folder)
    .sort()
    .flatMap((file) => readFileSync(path.join(folder, file), 'utf8').trim().split(/\r?\n/));
  expectCount('conjugation tables', lines.length, 11779);
  for (const line of lines) {
    const [, name, tense, verbClass, voice, text] = line.match(TABLE);
    const root = rootOf(name);
    const cells = cellsOf(text);
    root.inflections.push(...finiteForms(cells, { tense: TENSES[tense], voice: VOICES[voice] }));
    if (tense === 'prf' && voice === 'P')
      root.perfectStems.push(...(cells[2].match(/\w+(?=uH)/g) ?? []));
    if (voice === 'Q' || (tense !== 'pr' && tense !== 'fut')) continue;
    const stems = cells[0].match(/\w+a(?=t[ie]\b)/g) ?? [];
    if (tense === 'fut') root.futureStems.push(...stems);
    else if (DERIVED_CLASSES.includes(verbClass)) root.derivedStems.push(...stems);
    else if (/^[146]$/.test(verbClass)) root.presentStems.push(...stems);
    else root.athematicTables.push([Number(verbClass), VOICES[voice]]);
    root.voices.push(VOICES[voice]);
  }
}

function participleClass({ stem, class: verbClass, mode }) {
  if (stem.endsWith('a')) return undefined;
  if (mode === 'perf') return 'perfect';
  if (mode === 'past') return 'past';
  if (mode === 'fut' || stem.endsWith('At')) return 'either';
  return DERIVED_CLASSES.includes(verbClass)
    ? 'thematic'
    : (CLASSES_IN_AT[verbClass] ?? 'athematic');
}

function participleOf(row) {
  const features =
    row.mode === 'fut' && row.voice === 'pass'
      ? { verbForm: 'gerundive' }
      : {
          tense: PARTICIPLE_TENSES[row.mode],
          voice: PARTICIPLE_VOICES[row.voice],
          verbForm: 'participle',
        };
  // The list leaves out ṇatva in this suffix: kriyamāna.
  const stem = row.stem.endsWith('Ana')
    ? joinWithRetroflexion(row.stem.slice(0, -2), 'na')
    : row.stem;
  return { stem, features, participle: participleClass(row) };
}

/** Of a derived verb only the present stem is kept, since all else follows from it. */
function readParticiples(file, rootOf) {
  const rows = readCsv(file);
  expectCount('participle stems', rows.length, 11569);
  for (const row of rows) {
    const root = rootOf(row.root);
    const stem = row.stem.replace(/(t|mA[nR]a)$/, '');
    if (!row.modification) {
      // The list files the future middle participles of causatives under the simple verb too.
      if (row.mode !== 'fut' || row.voice === 'pass') root.inflections.push(participleOf(row));
    } else if (row.mode === 'pres' && row.voice !== 'pass') {
      if (row.modification === 'caus') root.causativeStems.push(stem);
      if (row.modification === 'desid') root.desiderativeStems.push(stem);
      if (row.modification === 'intens' && stem.endsWith('ya')) root.intensiveStems.push(stem);
    }
  }
}

function readIndeclinables(files, rootOf) {
  const rows = files.flatMap((file) => readCsv(file));
  expectCount('absolutives and infinitives', rows.length, 3640);
  for (const { form, root, pos } of rows.filter((row) => !row.modification)) {
    const { inflections } = rootOf(root);
    if (pos === 'infinitive') inflections.push({ form, features: { verbForm: 'infinitive' } });
    else if (!form.endsWith('am')) {
      const features = { verbForm: 'absolutive' };
      inflections.push({ form, features, needsPreverb: form.endsWith('ya') });
    }
  }
}

function readSupplement(rootOf) {
  const past = { tense: 'past', voice: 'passive', verbForm: 'participle' };
  for (const { root, ...columns } of readTsv(path.join(CONTENT_DIR, 'verb-forms.tsv'))) {
    for (const [verbForm, cell] of Object.entries(columns)) {
      const features = verbForm === 'pastParticiple' ? past : { verbForm };
      const field = verbForm === 'pastParticiple' || verbForm === 'gerundive' ? 'stem' : 'form';
      for (const written of iastToKey(cell).split(' ').filter(Boolean)) {
        const needsPreverb = written.startsWith('-') || (written.endsWith('A') ? false : undefined);
        const inflection = { [field]: written.replace('-', ''), features, needsPreverb };
        rootOf(iastToKey(root)).inflections.push(inflection);
      }
    }
  }
}

/** The Heritage site's names of roots that Monier-Williams spells otherwise. */
function readRenamings(source) {
  const overrides = readCsv(source('grammar-tables', 'sanskrit-heritage-site/root-override.csv'));
  const mapped = readFileSync(source('inflection-tables', 'huetdata/huet_mw_map_data.txt'), 'utf8');
  const pairs = Array.from(mapped.matchAll(/^ *'(\w+)':'(\w+)'/gm), ([, from, to]) => [from, to]);
  return new Map([...pairs, ...overrides.map(({ shs, mw }) => [shs, mw])]);
}

/** What is known of a root: its ready forms, and the stems from which more are made. */
export const emptyRoot = () => ({
  inflections: [],
  voices: [],
  athematicTables: [],
  presentStems: [],
  futureStems: [],
  perfectStems: [],
  derivedStems: [],
  causativeStems: [],
  desiderativeStems: [],
  intensiveStems: [],
});

/** A Map from the tables' name of each root or denominative to what they give of it. */
export function readTables(source) {
  const roots = new Map();
  const rootNamed = (name) => roots.get(name) ?? roots.set(name, emptyRoot()).get(name);
  readConjugations(source('inflection-tables', 'huetdata/mapextract'), rootNamed);

  const renamings = readRenamings(source);
  const heritageRoot = (numbered) => {
    const name = numbered.replace(/#\d$/, '');
    const renamed = renamings.get(numbered) ?? renamings.get(name);
    return rootNamed(renamed && (numbered === 'gA#2' || !roots.has(name)) ? renamed : name);
  };
  const file = (name) => source('grammar-tables', 'sanskrit-heritage-site', name);
  readParticiples(file('parts.csv'), heritageRoot);
  readIndeclinables([file('adverbs.csv'), file('final.csv')], heritageRoot);
  readSupplement(rootNamed);
  return roots;
}
