// The grammatical categories of a form, each in its customary order.
// A form's features are { case, number, gender, person, tense, voice, verbForm, derivation, compound },
// of which it has only those that apply: gacchati is { person: 3, number: 'sg', tense: 'present', voice: 'active' }.

export const PARTS_OF_SPEECH = ['noun', 'adj', 'verb', 'pronoun', 'indecl', 'numeral'];
export const CASES = ['nom', 'acc', 'ins', 'dat', 'abl', 'gen', 'loc', 'voc'];
export const NUMBERS = ['sg', 'du', 'pl'];
export const GENDERS = ['m', 'f', 'n'];
export const PERSONS = [3, 2, 1];
export const VOICES = ['active', 'middle', 'passive'];

/** Tenses and moods. 'past' marks a past participle, or a finite past that no rule can place. */
export const TENSES = [
  'present',
  'imperfect',
  'imperative',
  'optative',
  'perfect',
  'aorist',
  'future',
  'periphrasticFuture',
  'conditional',
  'benedictive',
  'injunctive',
  'subjunctive',
  'past',
];

export const VERB_FORMS = ['participle', 'gerundive', 'absolutive', 'infinitive'];
export const DERIVATIONS = ['causative', 'desiderative', 'intensive'];
