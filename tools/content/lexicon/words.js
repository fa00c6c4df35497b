// Gathers the dictionary's senses into words: one for each key, part of speech and noun gender.
//
// A word is { key, pos, genders, isRoot, senses, weight, isMinor, isPointer }, and a sense
// { record, paragraph, hasFalseLabel, weight, isListed }, with indexes into the records and their
// paragraphs; `isListed` if only word lists vouch for it.
import { labelSenses, parseLabel } from '../monierWilliams/labels.js';
import { hasMeaning, isFromWordLists, outsideParentheses } from '../monierWilliams/paragraph.js';
import { pointerTarget } from '../monierWilliams/references.js';
import { headwordIdentity } from './identity.js';

const WORD_LIST_WEIGHT = 0.05;

// "m. n. a lotus; m. a plant; n. a posture" is one noun: later senses only narrow its genders.
function joinSharedGenders(senses) {
  const firstNouns = new Map();
  for (const sense of senses) {
    const { key, pos, genders } = sense.word;
    if (pos !== 'noun') continue;
    if (!firstNouns.has(key)) firstNouns.set(key, sense.word);
    const first = firstNouns.get(key);
    if (genders.every((gender) => first.genders.includes(gender))) sense.word = first;
  }
}

// A record's opening often holds only the etymology, and its first label comes a paragraph later.
function labelOpening(senses) {
  const labelled = senses.findIndex(({ word }) => word.pos);
  if (labelled <= 0 || senses[labelled].word.key !== senses[0].word.key) return;
  const opening = senses.slice(0, labelled);
  if (opening.some(({ text }) => hasMeaning(text))) return;
  for (const sense of opening) sense.word = senses[labelled].word;
}

function gatherWords(records, context) {
  const words = new Map();
  let isListed = false;
  records.forEach((record, recordIndex) => {
    const senses = labelSenses(record, context);
    labelOpening(senses);
    joinSharedGenders(senses);
    senses.forEach(({ text, word: label, hasFalseLabel, otherGenders }, paragraph) => {
      const identity = headwordIdentity(label);
      if (!words.has(identity)) {
        const empty = { senses: [], weight: 0, isMinor: true, isPointer: true, isRoot: false };
        words.set(identity, { ...empty, ...label, genders: [...label.genders] });
      }
      const word = words.get(identity);
      isListed = isFromWordLists(text, isListed);
      const isMeaningful = hasMeaning(text);
      const weight = isMeaningful ? Math.sqrt(text.length) * (isListed ? WORD_LIST_WEIGHT : 1) : 0;
      word.senses.push({ record: recordIndex, paragraph, hasFalseLabel, weight, isListed });
      word.weight += weight;
      word.isRoot ||= Boolean(label.isRoot);
      word.isPointer &&= !isMeaningful;
      word.isMinor &&= !isMeaningful || isListed;
      const given = isMeaningful && !isListed ? [...label.genders, ...otherGenders] : [];
      word.genders = [...new Set([...word.genders, ...given])];
    });
  });
  return [...words.values()];
}

export const textOf = ({ record, paragraph }, records) => records[record].paragraphs[paragraph];

/** A word that is made of some of another's senses. */
export const wordFrom = (label, senses) => ({
  isRoot: false,
  ...label,
  senses: [...senses],
  weight: senses.reduce((sum, { weight }) => sum + weight, 0),
  isMinor: senses.every(({ weight, isListed }) => !weight || isListed),
  isPointer: senses.every(({ weight }) => !weight),
});

const byWeight = (first, second) => second.weight - first.weight;

/** Labels a word, unless one of its homonyms already has that label. */
export function relabel(word, label, homonyms) {
  const identity = label && headwordIdentity({ key: word.key, ...label });
  if (label && !homonyms.some((other) => headwordIdentity(other) === identity))
    Object.assign(word, label);
}

function labelFromElsewhere(word, { records, wordsByKey, listedLabel }) {
  const [{ record, paragraph }] = word.senses;
  const text = records[record].paragraphs[paragraph];
  const isHeadword = (key) => wordsByKey.has(key);
  const target =
    word.isPointer && pointerTarget(outsideParentheses(text) || text, records[record], isHeadword);
  const labelled = target && wordsByKey.get(target).find(({ pos }) => pos);
  const listed = listedLabel(word.key);
  if (listed) return parseLabel(listed);
  if (labelled && /\bf\. of/.test(text)) return parseLabel('f');
  if (labelled) return { pos: labelled.pos, genders: [...labelled.genders] };
  // "A, B m. a plant" shares one label.
  const next = records[record + 1];
  const sharing = text === '' && wordsByKey.get(next?.key)?.find(({ pos }) => pos);
  return sharing ? { pos: sharing.pos, genders: [...sharing.genders] } : null;
}

/** Map of key to its words, the weightiest first. */
export function readWords(records, context) {
  const wordsByKey = Map.groupBy(gatherWords(records, context), ({ key }) => key);
  for (const words of wordsByKey.values()) words.sort(byWeight);
  for (const words of wordsByKey.values()) {
    const word = words.find(({ pos }) => !pos);
    if (!word || (word.isPointer && words.length > 1)) continue;
    relabel(word, labelFromElsewhere(word, { ...context, records, wordsByKey }), words);
  }
  return wordsByKey;
}
