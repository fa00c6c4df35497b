// Turns the corpus's tags into the app's features (sanskrit/features.js). The corpus marks only
// the passive voice and has one past for perfect and aorist, so the form's ending settles the rest.
import { parseFeatures } from './conllu.js';

const PARTS_OF_SPEECH = { NOUN: 'noun', ADJ: 'adj', VERB: 'verb', PRON: 'pronoun', NUM: 'numeral' };
const NUMBERS = { Sing: 'sg', Dual: 'du', Plur: 'pl' };
const GENDERS = { Masc: 'm', Fem: 'f', Neut: 'n' };
const VERB_FORMS = { Part: 'participle', Gdv: 'gerundive', Conv: 'absolutive', Inf: 'infinitive' };
const MOODS = {
  Imp: 'imperative',
  Opt: 'optative',
  Jus: 'injunctive',
  Sub: 'subjunctive',
  Prec: 'benedictive',
  Cond: 'conditional',
  Pot: 'conditional',
};

const MIDDLE_ENDINGS = {
  '1sg': /([eE]|[eI]ya|(?<!m|A[nR])i)$/,
  '1du': /h[eEi]$/,
  '1pl': /h[eEi]$/,
  '2sg': /([eE]|[sz]va|(?<!s)[TW]A[Hs])$/,
  '2du': /([eE]|TAm)$/,
  '2pl': /[DQ]v(e|E|am)$/,
  '3sg': /([eE]|[twDQ]a|[twDQ]Am)$/,
  '3du': /([eE]|(?<!y)[Ae]tAm|[eI]yAtAm|yetAm)$/,
  '3pl': /([eE]|ta|tAm|ran)$/,
};
const PERFECT_ENDING = /((?<!^a.*[tn]|[an]t)a|[AeO]|u[Hsr])$/;
const MIDDLE_PARTICIPLE =
  /(A[nR]|^AsIn)([aAeO][mHnt]?|EH|e[nR]a|asya|ezu|[eA]By[aA][Hm]|[aA][ynRsB]\w*)$/;
const ACTIVE_PAST_PARTICIPLE = /[tnDQwR]av(An|a[nt]\w*|ad\w*)$/;

function finiteTense({ Mood, Tense, Formation, Voice }, form) {
  if (Mood in MOODS) return MOODS[Mood];
  if (Tense === 'Pres') return 'present';
  if (Tense === 'Impf') return 'imperfect';
  if (Tense === 'Fut') return Formation === 'peri' ? 'periphrasticFuture' : 'future';
  if (Tense !== 'Past') return 'past';
  if (Formation) return Formation === 'peri' ? 'perfect' : 'aorist';
  if (Voice && form.endsWith('i')) return 'aorist';
  return PERFECT_ENDING.test(form) ? 'perfect' : 'past';
}

function finiteFeatures(tags, form) {
  const tense = finiteTense(tags, form);
  const person = Number(tags.Person);
  const middleEnding = tense === 'perfect' ? /e$/ : MIDDLE_ENDINGS[person + NUMBERS[tags.Number]];
  const ownVoice = middleEnding?.test(form) ? 'middle' : 'active';
  return { ...(person && { person }), tense, voice: tags.Voice ? 'passive' : ownVoice };
}

function participleFeatures({ Tense, Voice }, form) {
  const ownVoice = MIDDLE_PARTICIPLE.test(form) ? 'middle' : 'active';
  if (Tense === 'Pres') return { tense: 'present', voice: Voice ? 'passive' : ownVoice };
  if (Tense === 'Fut') return { tense: 'future', voice: ownVoice };
  if (ACTIVE_PAST_PARTICIPLE.test(form)) return { tense: 'past', voice: 'active' };
  const isPerfect = Tense === 'Past' && (ownVoice === 'middle' || /v[Aa][nMtd]|uz/.test(form));
  return isPerfect ? { tense: 'perfect', voice: ownVoice } : { tense: 'past', voice: 'passive' };
}

/** The corpus files a causative as a verb of its own (kāray); the dictionary, under its root. */
const isCausativeOf = (lemma, { key, verb }) =>
  lemma.endsWith('ay') && Boolean(verb) && !/aya?$/.test(key) && !verb.classes?.includes(10);

/** The part of speech of a corpus word. */
export const posOf = ({ upos }) => PARTS_OF_SPEECH[upos] ?? 'indecl';

/**
 * The features of a corpus word: { form, lemma, features }, with form and lemma in SLP1.
 * Given the headword of its lemma, a causative is marked as one.
 */
export function featuresOf({ form, lemma, features }, headword) {
  const tags = parseFeatures(features);
  const found = {};
  if (tags.Case === 'Cpd') found.compound = true;
  else {
    if (tags.Case) found.case = tags.Case.toLowerCase();
    if (tags.Number) found.number = NUMBERS[tags.Number];
    if (tags.Gender) found.gender = GENDERS[tags.Gender];
  }
  if (tags.Mood) Object.assign(found, finiteFeatures(tags, form));
  if (tags.VerbForm === 'Part') Object.assign(found, participleFeatures(tags, form));
  if (tags.VerbForm) found.verbForm = VERB_FORMS[tags.VerbForm];
  const isVerbal = tags.Mood || tags.VerbForm;
  if (isVerbal && headword && isCausativeOf(lemma, headword)) found.derivation = 'causative';
  return found;
}
