// Turns a word into a headword, with what its records say of its make-up.
import { BASE_DICTIONARY } from '../../../services/dictionaries.js';
import { printedParts } from '../monierWilliams/paragraph.js';
import { describeVerb } from '../monierWilliams/verbs.js';
import { headwordId, shownGender } from './identity.js';

// A root that only grammarians know lends no class to the common root that is spelt like it.
const LEAST_HOMONYM_WEIGHT = 0.25;

const weightOf = (run) =>
  run.reduce((sum, { weight, isGuest }) => sum + (isGuest ? weight / 1000 : weight), 0);

/** A word's senses in runs, one for each record, the substantial ones first. */
export function sectionsOf({ senses }) {
  return [...Map.groupBy(senses, ({ record }) => record).values()].sort(
    (first, second) => weightOf(second) - weightOf(first),
  );
}

export function verbOf(word, records) {
  const sections = sectionsOf(word);
  const least = weightOf(sections[0]) * LEAST_HOMONYM_WEIGHT;
  const own = sections
    .filter((run) => weightOf(run) >= least)
    .map(([{ record }]) => records[record]);
  return describeVerb(
    own[0].printed,
    own.map(({ paragraphs }) => paragraphs.join(' ; ')),
  );
}

function feminineOf(key, ending) {
  if (ending === 'ikA') return key.replace(/[ai]ka$/, 'ikA');
  return key.endsWith('a') && ending === 'I' ? `${key.slice(0, -1)}I` : key;
}

export function toHeadword(word, records) {
  const { key, pos, genders, isRoot, verb, usualGender } = word;
  const record = records[sectionsOf(word)[0][0].record];
  const ordered = usualGender ? [...new Set([usualGender, ...genders])] : genders;
  const members = pos === 'verb' ? [] : printedParts(record.printed);
  // A nested feminine shares all members but the last with its parent.
  if (members.length > 1 && record.key !== key) {
    const front = record.key.length - members.at(-1).length;
    members[members.length - 1] = key.slice(front);
  }
  const feminine =
    pos === 'adj' && record.key === key ? feminineOf(key, record.feminineEnding) : key;
  return {
    id: headwordId(word),
    key,
    pos,
    gender: shownGender({ pos, genders: ordered }),
    genders: ordered,
    isRoot,
    dictionaries: BASE_DICTIONARY.bit,
    ...(members.length > 1 && members.at(-1) && { members }),
    ...(feminine !== key && { feminine }),
    ...(verb && { verb }),
    ...(word.homonym && { homonym: word.homonym }),
    ...(word.isPointer && { isPointer: true }),
  };
}
