// The readings that the corpus has: each distinct form with its headword and tag, and the running
// text as a sequence of them.
import { isMember, MASKS, packTag, unpackTag } from '../../../sanskrit/tags.js';
import { featuresOf, posOf } from '../corpus/features.js';

const VOWEL_FIRST = /^[aAiIuUfFxeEoO]/;
const OPEN_END = /[aAiIuUfeEoOH]$/;
// The shares of its uses in which an indeclinable must be written as one with the next word to count
// as a member of compounds at times (yathā-śakti), whenever it is joined (ati-), and always (a-).
const SOMETIMES_JOINED = 0.03;
const MOSTLY_JOINED = 0.5;
const ALWAYS_JOINED = 0.85;

const INFLECTION = MASKS.case | MASKS.number | MASKS.gender | MASKS.person | MASKS.compound;
const VERBAL_WEIGHTS = { verbForm: 8, tense: 4, voice: 2, derivation: 1 };
const PASTS = ['past', 'imperfect', 'perfect', 'aorist', 'injunctive'];

const lacksTags = ({ upos, features }) => !features && ['NOUN', 'ADJ', 'VERB'].includes(upos);

/** The grammar's own tag for a verb form, where it has one for what the corpus means. */
function createVerbTagger({ stems, endingSets }) {
  const stemsByKey = Map.groupBy(
    stems.filter(({ tag }) => unpackTag(tag).pos === 'verb'),
    ({ key }) => key,
  );
  const tagsOf = (form, id) =>
    Array.from(form, (_, index) => index + 1).flatMap((end) =>
      (stemsByKey.get(form.slice(0, end)) ?? [])
        .filter(({ headwordId }) => headwordId === id)
        .flatMap(({ tag, endingSet }) =>
          (endingSets[endingSet].get(form.slice(end)) ?? []).map((ending) => tag | ending),
        ),
    );
  const period = (tag) => {
    const { tense, person } = unpackTag(tag).features;
    // The corpus calls the imperative's first persons by their origin: karavāṇi, karavāvahai.
    if (tense === 'subjunctive' && person === 1) return 'imperative';
    return PASTS.includes(tense) ? 'past' : tense;
  };
  return (form, headwordId, tag) => {
    const likeness = (other) =>
      Object.entries(VERBAL_WEIGHTS).reduce(
        (sum, [name, weight]) => sum + ((other ^ tag) & MASKS[name] ? 0 : weight),
        0,
      );
    const tags = tagsOf(form, headwordId)
      .filter((other) => ((other ^ tag) & (INFLECTION | MASKS.verbForm)) === 0)
      .filter((other) => !(tag & MASKS.person) || period(other) === period(tag));
    return tags.sort((a, b) => likeness(b) - likeness(a))[0] ?? tag;
  };
}

/** Returns a test of whether the indeclinable at a place in the text opens a compound. */
function createPrefixTest({ types, words, startsToken }, { forms, formOfWord }) {
  const isJoined = (index) => startsToken[index + 1] === 0;
  // Before a vowel a word may be fused, and after a consonant the space may be left out.
  const tellsSomething = (index) =>
    formOfWord[index + 1] >= 0 &&
    VOWEL_FIRST.test(forms[formOfWord[index + 1]]) !== OPEN_END.test(forms[formOfWord[index]]);
  const isIndeclinable = types.map((type) => posOf(type) === 'indecl');
  const [uses, joined] = [new Int32Array(types.length), new Int32Array(types.length)];
  for (let index = 0; index < words.length; index++) {
    if (!isIndeclinable[words[index]] || formOfWord[index] < 0 || !tellsSomething(index)) continue;
    uses[words[index]]++;
    if (isJoined(index)) joined[words[index]]++;
  }
  return (index) => {
    const type = words[index];
    if (!joined[type]) return false;
    const share = joined[type] / uses[type];
    if (share > ALWAYS_JOINED) return true;
    if (!isJoined(index) || !OPEN_END.test(forms[formOfWord[index]])) return false;
    return share > MOSTLY_JOINED || (share > SOMETIMES_JOINED && tellsSomething(index));
  };
}

/** { readings: [{ form, headwordId, lemma, tag, count }], readingOfWord }, with -1 for no form. */
export function attestedReadings(corpus, repaired, { headwords, lemmaHeadwordOfType }, stems) {
  const { types, words } = corpus;
  const { forms, formOfWord } = repaired;
  const byId = new Map(headwords.map((headword) => [headword.id, headword]));
  const verbTag = createVerbTagger(stems);
  const opensCompound = createPrefixTest(corpus, repaired);
  const readings = [];
  const byIdentity = new Map();
  const byTypeAndForm = new Map();

  function readingIndex(typeIndex, form, isPrefix) {
    const type = types[typeIndex];
    const headwordId = lemmaHeadwordOfType[typeIndex];
    const pos = posOf(type);
    const features = isPrefix
      ? { compound: true }
      : featuresOf({ ...type, form }, byId.get(headwordId));
    const ownTag = packTag({ ...features, pos });
    const tag = pos === 'verb' ? verbTag(form, headwordId, ownTag) : ownTag;
    const identity = `${form} ${headwordId || type.lemma} ${tag & ~MASKS.pos}`;
    if (!byIdentity.has(identity)) {
      const lemma = type.lemma.replace(/[^a-zA-Z]/g, '');
      byIdentity.set(identity, readings.push({ form, headwordId, lemma, tag, count: 0 }) - 1);
    }
    return byIdentity.get(identity);
  }

  const readingOfWord = new Int32Array(words.length).fill(-1);
  for (let index = 0; index < words.length; index++) {
    if (formOfWord[index] < 0 || lacksTags(types[words[index]])) continue;
    const isPrefix = opensCompound(index);
    const name = (words[index] * forms.length + formOfWord[index]) * 2 + Number(isPrefix);
    let reading = byTypeAndForm.get(name);
    if (reading === undefined) {
      reading = readingIndex(words[index], forms[formOfWord[index]], isPrefix);
      byTypeAndForm.set(name, reading);
    }
    readingOfWord[index] = reading;
    readings[reading].count++;
  }
  return { readings, readingOfWord };
}

export const countsByRole = (readings) => ({
  asWord: readings.reduce((sum, { tag, count }) => sum + (isMember(tag) ? 0 : count), 0),
  asMember: readings.reduce((sum, { tag, count }) => sum + (isMember(tag) ? count : 0), 0),
});
