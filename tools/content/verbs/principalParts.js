// Gathers for each root the stems that the tables and the dictionary give, and fills in by rule.
import { causativeStem, intensiveStem, thematicStem } from '../../../sanskrit/conjugation/stems.js';
import { unique } from '../unique.js';
import { emptyRoot } from './readTables.js';

const ATHEMATIC_CLASSES = [2, 3, 5, 7, 8, 9];
const STARTS_WITH_VOWEL = /^[aAiIuUfeEoO]/;

/** Roots that make some of their tenses from another, or that the tables spell otherwise. */
const BORROWS_FROM = { dfS: ['paS'], gE: ['gA'], mUrC: ['murC'], hvA: ['hve'], pracC: ['praC'] };

function merged(...parts) {
  const fields = Object.keys(emptyRoot());
  return Object.fromEntries(fields.map((field) => [field, parts.flatMap((part) => part[field])]));
}

/** The tables name a denominative by its noun, and the dictionary by its stem: śabda, śabdāya. */
export function tablesByKey(tables, keys) {
  const byKey = new Map();
  const add = (key, parts) => byKey.set(key, merged(byKey.get(key) ?? emptyRoot(), parts));
  for (const [name, parts] of tables) {
    const stems = parts.derivedStems.flatMap((stem) => [stem, stem.slice(0, -1)]);
    const names = unique([name, name.replace(/a$/, ''), ...stems]).filter((key) => keys.has(key));
    for (const key of names.length > 0 ? names : [name]) add(key, parts);
  }
  for (const [key, lenders] of Object.entries(BORROWS_FROM)) {
    for (const lender of lenders.filter((name) => tables.has(name))) {
      add(key, { ...tables.get(lender), causativeStems: [] });
    }
  }
  return byKey;
}

const syllablesOf = (text) => text.match(/[aAiIuUfFxeEoO]/g)?.length ?? 0;
const isDenominative = (root) => /.ya?$/.test(root) && syllablesOf(root.replace(/a$/, '')) > 1;
const statedBy = (verbs, field) => verbs.flatMap((verb) => verb[field] ?? []);

const startsAlike = (root, stem) =>
  STARTS_WITH_VOWEL.test(root) ? STARTS_WITH_VOWEL.test(stem) : stem[0] === root[0];

/** An article's stems are read from running text, and so include futures and fragments. */
function presentStemsOf(root, { own, verbs, isTabled }) {
  if (isDenominative(root)) return [root.replace(/y$/, 'ya')];
  const byRule = (classes) => classes.map((number) => thematicStem(root, number)).filter(Boolean);
  const regular = [...byRule([1, 4, 6, 10]), causativeStem(root), `${root}aya`];
  const isPlausible = (stem) =>
    regular.includes(stem) ||
    (!isTabled && own.presentStems?.includes(stem) && /.a$/.test(stem) && !/[sz]ya$/.test(stem));
  const stated = statedBy(verbs, 'presentStems').filter(isPlausible);
  return stated.length > 0 || isTabled ? stated : byRule(own.classes ?? []);
}

function causativeStemsOf(root, parts, verbs) {
  const isPlausible = (stem) =>
    startsAlike(root, stem) &&
    syllablesOf(stem.replace(/(?<=...)Apaya$/, 'aya')) === syllablesOf(root) + 2;
  return [...parts.causativeStems, ...statedBy(verbs, 'causativeStems').filter(isPlausible)];
}

/**
 * `own` is what the dictionary says of the simple verb, and `verbs` of it and all its prefixed ones.
 * Voices are pooled, as a preverb can change the voice: jayati, vijayate.
 */
export function principalParts(root, { tabled = emptyRoot(), own = {}, verbs, isAttested }) {
  const isTabled = tabled.voices.length > 0;
  const stems = presentStemsOf(root, { own, verbs, isTabled });
  const causatives = causativeStemsOf(root, tabled, verbs);
  const isDerived = (stem) =>
    isDenominative(root) || (stem.endsWith('aya') && syllablesOf(stem) > 2);
  const derivedStems = unique([
    ...tabled.derivedStems,
    ...stems.filter((stem) => isDerived(stem) && !causatives.includes(stem)),
  ]);
  if (isAttested && causatives.length + derivedStems.length === 0) {
    causatives.push(causativeStem(root));
  }
  const desideratives = isAttested ? (own.desiderativeStems ?? []).slice(0, 1) : [];
  const needsIntensive = isTabled && isAttested && tabled.intensiveStems.length === 0;
  const intensives = needsIntensive ? [intensiveStem(root)].filter(Boolean) : [];
  const voices = unique([...tabled.voices, ...statedBy(verbs, 'voices')]);
  const classes = isTabled ? tabled.athematicTables.map(([number]) => number) : (own.classes ?? []);
  return {
    ...tabled,
    root,
    isTabled,
    voices: voices.length > 0 ? voices : ['active'],
    athematicClasses: unique(classes.filter((number) => ATHEMATIC_CLASSES.includes(number))),
    presentStems: unique([...tabled.presentStems, ...stems.filter((stem) => !isDerived(stem))]),
    futureStems: unique(tabled.futureStems),
    derivedStems,
    causativeStems: unique(causatives).filter((stem) => !derivedStems.includes(stem)),
    desiderativeStems: unique([...tabled.desiderativeStems, ...desideratives]),
    intensiveStems: unique([...tabled.intensiveStems, ...intensives]),
  };
}
