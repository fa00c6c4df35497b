// What an entry of Böhtlingk-Roth says of its word: whether it is a verb, its keys, and its gloss.
import { unique } from '../unique.js';
import { shortGloss } from './entryWriter.js';
import { decodeName, decodeProse, decodeSanskrit } from './letterCodes.js';
import { rootKeys, weakStems, withEnding } from './spelling.js';

const OPENING_RUNS = 14;
const RUNS_WITH_FORMS = 40;
const RUNS_WITH_GLOSS = 60;
const PRESENT_FORM = /[^°]t[ie]$/;
const PHRASE_DECODERS = {
  text: decodeProse,
  meaning: decodeProse,
  name: decodeName,
  sanskrit: decodeSanskrit,
};
const DESCRIBES = /N\. pr\.|N\. ein|Titel|Bein\.|Bez\.|^= /;

export const keyOf = (coded) => coded.replace(/[\\/^*]/g, '');

const sanskritIn = (runs) =>
  runs.filter(({ kind }) => kind === 'sanskrit').map(({ text }) => keyOf(text));

function runsBefore(runs, kind) {
  const end = runs.findIndex((run) => run.kind === kind);
  return end < 0 ? runs : runs.slice(0, end);
}

export const presentForms = (runs) =>
  sanskritIn(runs.slice(0, RUNS_WITH_FORMS)).filter((word) => PRESENT_FORM.test(word));

/** A root has prefixed forms, or opens with its present tense or its place in the Dhātupāṭha. */
export function isVerb(key, runs) {
  const opening = runsBefore(runs.slice(0, OPENING_RUNS), 'grammar');
  const hasEarlyGender = opening.length < Math.min(runs.length, 8);
  if (hasEarlyGender) return false;
  if (runs.some(({ kind }) => kind === 'dash')) return true;
  if (/(?:[^y]a|ti)$/.test(key)) return false;
  const canConjugate = /ya?$/.test(key) || key.match(/[aAiIuUfFeEoO]/g)?.length === 1;
  const isListed = opening.some(
    ({ kind, text }) => kind === 'citation' && text.includes('DHA10TUP'),
  );
  return (
    isListed ||
    (canConjugate &&
      presentForms(runsBefore(runsBefore(opening, 'meaning'), 'citation')).length > 0)
  );
}

/** "kar (kF)": the bracket after a root gives the grammarians' spelling of it. */
export function keysOf(key, runs, asVerb) {
  if (!asVerb) return unique([...weakStems(key), key, key.replace(/Yc$/, 'c')]);
  const roots = rootKeys(key);
  const named = sanskritIn(runs.slice(0, 6)).filter((word) => word !== key && roots.includes(word));
  return unique([...named, ...roots]);
}

/** The key of the word in a sense that opens "f. I" or "f. °ntA", given the runs after its number. */
export function feminineOf(key, [label, , form]) {
  if (label?.kind !== 'grammar' || label.text !== 'f.' || form?.kind !== 'sanskrit') return null;
  const word = keyOf(form.text);
  if (!/[AI]$/.test(word)) return null;
  const isEnding = word.length === 1 || word.startsWith('°');
  const feminine = isEnding ? withEnding(key, word.replace('°', '')) : word;
  return feminine === key ? null : feminine;
}

/** The first phrase between citations that holds a meaning or says what the word is a name of. */
export function glossOf(runs) {
  const phrases = [[]];
  for (const run of runs.slice(0, RUNS_WITH_GLOSS)) {
    if (PHRASE_DECODERS[run.kind]) phrases.at(-1).push(run);
    else phrases.push([]);
  }
  const textOf = (phrase) =>
    shortGloss(
      phrase
        .map(({ kind, text }) => PHRASE_DECODERS[kind](text))
        .join('')
        .replace(/^[^(]*?\)|\([^)]*$/g, '')
        .replace(/\s*--\s*$|:.*/, '')
        .replaceAll('--', '–'),
    );
  const telling = phrases.find((phrase) =>
    phrase.some(({ kind, text }) => kind === 'meaning' || DESCRIBES.test(text.trimStart())),
  );
  const start = telling?.findIndex(
    ({ kind, text }) => kind === 'meaning' || DESCRIBES.test(text.trimStart()),
  );
  return telling ? textOf(telling.slice(start)) : '';
}
