// Turns a weighed split into what is shown: each part's form with a short list of its readings.
import { CASES, GENDERS, NUMBERS, PERSONS, VOICES } from '../../sanskrit/features.js';
import { pausaForms, spokenForm } from '../../sanskrit/sandhi/pausa.js';
import { isMember, MASKS, unpackTag } from '../../sanskrit/tags.js';

const MOST_READINGS = 4;
// How much less likely than the first a reading may be, if both the corpus and the grammar have it,
// and if only one of them does.
const BEAM_FOR_SURE = 7;
const BEAM_FOR_OTHERS = 3.5;

const MERGEABLE = { case: CASES, gender: GENDERS, number: NUMBERS, person: PERSONS, voice: VOICES };
const NOMINALS = ['noun', 'adj', 'pronoun', 'numeral'];

const isSameWord = (a, b) => a.headwordId === b.headwordId && a.lemma === b.lemma;

/** Whether two readings of one word differ in this category alone. */
const differOnlyIn = (category, first, second) =>
  isSameWord(first, second) &&
  ((first.tag ^ second.tag) & ~(MASKS.pos | MASKS[category])) === 0 &&
  Boolean(first.tag & MASKS[category] && second.tag & MASKS[category]);

/** A part's readings, best first, as { reading, category, tags }: "nom./acc." is one of them. */
export function mergedReadings(nodes) {
  const sorted = [...nodes].sort((a, b) => b.merit - a.merit);
  const [best] = sorted;
  const isPlausible = ({ reading, merit }) => {
    const isSure = reading.isRegular && (reading.count > 0 || isSameWord(reading, best.reading));
    return merit >= best.merit - (isSure ? BEAM_FOR_SURE : BEAM_FOR_OTHERS);
  };
  let left = sorted.filter(isPlausible).map(({ reading }) => reading);
  const groups = [];
  while (left.length > 0 && groups.length < MOST_READINGS) {
    const [reading, ...others] = left;
    const siblingsIn = (name) => others.filter((other) => differOnlyIn(name, reading, other));
    const category = Object.keys(MERGEABLE).find((name) => siblingsIn(name).length > 0);
    const siblings = category ? siblingsIn(category) : [];
    groups.push({ reading, category, tags: [reading, ...siblings].map(({ tag }) => tag) });
    left = others.filter((other) => !siblings.includes(other));
  }
  return groups;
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
