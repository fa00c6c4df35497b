// Conjugates stems in a: the present of classes 1, 4, 6 and 10, and every passive, future,
// causative, desiderative and denominative. Each function gives a list of forms and participles:
//   { form, features, needsPreverb? }     needsPreverb is set on absolutives only
//   { stem, features, participle? }       `participle` is the class of one not in a
import { joinWithRetroflexion } from '../internalSandhi.js';
import {
  augmented,
  finiteForms,
  PERIPHRASTIC_FUTURE,
  PERIPHRASTIC_PERFECT,
  THEMATIC_ENDINGS,
  withEndings,
} from './endings.js';

function tenseOf(stem, tense, voice, endingsOf = tense) {
  const base = endingsOf === 'imperfect' ? augmented(stem) : stem;
  const endings = THEMATIC_ENDINGS[endingsOf][voice === 'active' ? voice : 'middle'];
  return finiteForms(withEndings(base.slice(0, -1), endings), { tense, voice });
}

function participleOf(stem, tense, voice, participle) {
  const features = { tense, voice, verbForm: 'participle' };
  if (voice === 'active') return { stem: `${stem}t`, features, participle };
  return { stem: joinWithRetroflexion(stem, 'mAna'), features };
}

/** Present, imperfect, imperative, optative and present participle: gaccha, kriya. */
export const presentSystem = (stem, voice) => [
  ...Object.keys(THEMATIC_ENDINGS).flatMap((tense) => tenseOf(stem, tense, voice)),
  participleOf(stem, 'present', voice, 'thematic'),
];

/** Future, conditional and future participle: gamiṣya. */
export const futureSystem = (stem, voice) => [
  ...tenseOf(stem, 'future', voice, 'present'),
  ...tenseOf(stem, 'conditional', voice, 'imperfect'),
  participleOf(stem, 'future', voice, 'either'),
];

export const periphrasticPerfect = (stem, voice) =>
  finiteForms(withEndings(stem.slice(0, -1), PERIPHRASTIC_PERFECT[voice]), {
    tense: 'perfect',
    voice,
  });

/** All that follows from the present stem of a regular verb, one that joins its suffixes by i. */
export function regularVerb(stem, voices) {
  const full = stem.slice(0, -1);
  const short = full.replace(/(?<=.)ay$/, '');
  // A light syllable keeps the ay: gamayya, but kārya (6.4.56).
  const beforeYa = /[aiuf][^aAiIuUfeEoO]ay$/.test(full) ? full : short;
  const past = { tense: 'past', verbForm: 'participle' };
  const gerundive = { verbForm: 'gerundive' };
  const absolutive = { verbForm: 'absolutive' };
  const withYa = (base) => `${base.replace(/(?<![aAiIuU])y$/, '')}ya`;
  return [
    ...voices.flatMap((voice) => presentSystem(stem, voice)),
    ...voices.flatMap((voice) => futureSystem(`${full}izya`, voice)),
    ...presentSystem(withYa(short), 'passive'),
    ...finiteForms(withEndings(`${full}i`, PERIPHRASTIC_FUTURE), {
      tense: 'periphrasticFuture',
      voice: 'active',
    }),
    { stem: `${short}ita`, features: { ...past, voice: 'passive' } },
    { stem: `${short}itavat`, features: { ...past, voice: 'active' }, participle: 'past' },
    { stem: `${full}itavya`, features: gerundive },
    { stem: joinWithRetroflexion(short, 'anIya'), features: gerundive },
    ...(short === full ? [] : [{ stem: withYa(short), features: gerundive }]),
    { form: `${full}itvA`, features: absolutive, needsPreverb: false },
    { form: withYa(beforeYa), features: absolutive, needsPreverb: true },
    { form: `${full}itum`, features: { verbForm: 'infinitive' } },
  ];
}

/** A causative, desiderative, denominative or verb of class 10: regular, with a perfect in -ām. */
export const derivedVerb = (stem, voices) => [
  ...regularVerb(stem, voices),
  ...voices.flatMap((voice) => periphrasticPerfect(stem, voice)),
];
