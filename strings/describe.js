// Puts headwords and forms into words.
import { keyToScript } from '../sanskrit/transliterate.js';
import { DEVANAGARI_LABELS } from './grammar.js';
import { language, strings } from './index.js';

const { grammar } = strings;

const kindOf = ({ pos, isRoot }) => (isRoot ? 'root' : pos);

/** A headword's gender is 'm', 'f', 'n', 'mf', 'mfn' or 'none'. */
const gendersIn = (gender) => (!gender || gender === 'none' ? [] : [...gender]);

/** Part of speech and gender in the display script: 'noun · m.' or 'संज्ञा · पुं.'. */
export function wordLabel(word, script, genders = gendersIn(word.gender)) {
  const labels = script === 'devanagari' ? DEVANAGARI_LABELS : grammar.labels;
  const parts = [labels[kindOf(word)], genders.map((gender) => labels[gender]).join(' ')];
  return parts.filter(Boolean).join(' · ');
}

/** The same for a screen reader, in the interface's language. */
export const spokenWordLabel = (word, genders = gendersIn(word.gender)) =>
  [grammar.partsOfSpeech[kindOf(word)], ...genders.map((gender) => grammar.terms[gender][0])]
    .filter(Boolean)
    .join(', ');

/** Writes the digits of a number or text in the display script. */
export const numberInScript = (text, script) =>
  String(text).replace(/\d+/g, (digits) => keyToScript(digits, script));

export const lemmaName = ({ key, isRoot }, script) =>
  (isRoot ? '√' : '') + keyToScript(key, script);

/** The short meaning in the interface's language, where there is one. */
export const glossOf = ({ gloss }) =>
  language === 'ru' && gloss.ru
    ? { text: gloss.ru, isMachine: gloss.ruIsMachine }
    : { text: gloss.en, isMachine: false };

const FINITE_ORDER = ['person', 'number', 'tense', 'voice', 'derivation'];
const NOMINAL_ORDER = ['derivation', 'tense', 'voice', 'verbForm', 'gender', 'number', 'case'];

function featureTerms(features, variants, length) {
  const order = features.person && features.tense ? FINITE_ORDER : NOMINAL_ORDER;
  const terms = order
    .filter((name) => features[name])
    .map((name) => (variants[name] ?? [features[name]]).map((v) => grammar.terms[v][length]))
    .map((values) => values.join('/'));
  return features.compound ? [...terms, grammar.terms.compound[length]] : terms;
}

/** 'masculine, singular, nominative' */
export const featuresInFull = (features, variants = {}) =>
  featureTerms(features, variants, 0).join(', ');

/** '3 sg. present': the active voice goes without saying. */
export function featuresInShort(features, variants = {}) {
  const isPlainActive = features.voice === 'active' && features.person && !variants.voice;
  return featureTerms(isPlainActive ? { ...features, voice: null } : features, variants, 1).join(
    ' ',
  );
}
