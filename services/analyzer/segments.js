// Turns a weighed split into what is shown: each part's form with a short list of its readings.
import { CASES, GENDERS, NUMBERS, PERSONS, VOICES } from '../../sanskrit/features.js';
import { pausaForms, spokenForm } from '../../sanskrit/sandhi/pausa.js';
import { isMember, MASKS, unpackTag } from '../../sanskrit/tags.js';

const MOST_READINGS = 4;
// Readings this much less likely than the first are left out.
const READING_BEAM = 8;

const MERGEABLE = { case: CASES, gender: GENDERS, number: NUMBERS, person: PERSONS, voice: VOICES };
const NOMINALS = ['noun', 'adj', 'pronoun', 'numeral'];

const isSameWord = (a, b) => a.headwordId === b.headwordId && a.lemma === b.lemma;

/** The one category in which two tags differ, if both have it and there is just one. */
function soleDifference(first, second) {
  const difference = (first ^ second) & ~MASKS.pos;
  return Object.keys(MERGEABLE).find(
    (name) => (difference & ~MASKS[name]) === 0 && first & MASKS[name] && second & MASKS[name],
  );
}

/** A part's readings, best first, as { reading, category, tags }: "nom./acc." is one of them. */
export function mergedReadings(nodes) {
  const sorted = [...nodes].sort((a, b) => b.merit - a.merit);
  const groups = [];
  for (const { reading, merit } of sorted) {
    const group = groups.find((known) => {
      if (!isSameWord(known.reading, reading)) return false;
      const category = soleDifference(known.reading.tag, reading.tag);
      return category && (known.category ??= category) === category;
    });
    if (group) group.tags.push(reading.tag);
    else if (merit >= sorted[0].merit - READING_BEAM) groups.push({ reading, tags: [reading.tag] });
  }
  return groups.slice(0, MOST_READINGS);
}

/** The corpus's parts of speech are noisy, so the dictionary's is shown where it fits the form. */
function posOf(tag, headword) {
  const { pos, features } = unpackTag(tag);
  if (pos === 'verb' || !headword) return pos;
  const fits = features.case
    ? NOMINALS.includes(headword.pos)
    : features.compound && headword.pos !== 'verb';
  return (fits && headword.pos) || pos;
}

function describe({ reading, category, tags }, headwords) {
  const headword = headwords.get(reading.headwordId) ?? null;
  const values = tags.map((tag) => unpackTag(tag).features[category]);
  return {
    headword,
    lemma: headword?.key ?? reading.lemma,
    pos: posOf(reading.tag, headword),
    features: { ...unpackTag(reading.tag).features },
    variants:
      tags.length > 1 ? { [category]: MERGEABLE[category].filter((v) => values.includes(v)) } : {},
  };
}

/** { form, readings }. A compound's member is shown as its stem where sandhi alone changed it. */
export function segmentOf(form, groups, headwords) {
  const readings = groups.map((group) => describe(group, headwords));
  const { lemma } = readings[0];
  const isStem = isMember(groups[0].reading.tag) && pausaForms(lemma).includes(form);
  return { form: isStem ? lemma : spokenForm(form), readings };
}
