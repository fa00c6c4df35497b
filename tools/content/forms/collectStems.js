// Runs the declension and conjugation engines over every headword, and keeps their forms as stems
// with shared sets of endings.
import { CASES, NUMBERS } from '../../../sanskrit/features.js';
import { joinWithRetroflexion } from '../../../sanskrit/internalSandhi.js';
import { pausaForms, withClassNasals } from '../../../sanskrit/sandhi/pausa.js';
import { MASKS, packTag } from '../../../sanskrit/tags.js';
import { lemmaCountOf } from '../../../services/forms/stemRecords.js';
import { stemsOfSandhiForms } from '../schemes/sandhiForms.js';
import { createEndingSets } from './endingSets.js';
import { isWord } from './isWord.js';

// Declension looks no further back than this, but for an r or ṣ that makes a later n retroflex.
const SOUNDS_BEFORE_TAIL = 2;
const PRESENT_SYSTEM = ['present', 'imperative', 'optative'];

/** The engine writes a final r as visarga; the index keeps it (pitar, dvār). */
function indexedForm(form, stem) {
  const withR = `${stem.slice(0, -1)}${stem.endsWith('f') ? 'a' : ''}r`;
  const endsInR = /[fr]$/.test(stem) && form === `${withR.slice(0, -1)}H`;
  return pausaForms(endsInR ? withR : form)[0];
}

function declinedForms(declension, stem, paradigm) {
  const { gender } = declension.paradigms[paradigm];
  const cells = declension.decline(stem, paradigm).flatMap((row, caseIndex) =>
    row.flatMap((forms, numberIndex) => {
      const tag = packTag({ case: CASES[caseIndex], number: NUMBERS[numberIndex], gender });
      return forms.map((form) => [form, tag]);
    }),
  );
  const members = declension.compoundForms(stem, paradigm);
  // The suffix -tas makes an ablative of any stem (5.4.45): vyākaraṇataḥ. Tables do not show it.
  const ablatives = members
    .filter((form) => /[aAiIuUf]$/.test(form))
    .map((form) => [`${form}taH`, packTag({ case: 'abl', number: 'sg', gender })]);
  return [...cells, ...ablatives, ...members.map((form) => [form, packTag({ compound: true })])]
    .filter(([form]) => form)
    .map(([form, tag]) => [indexedForm(form, stem), tag]);
}

/** Declines one stem of each shape, and reuses its endings for all the stems that end alike. */
function createDecliner(declension, endingSets) {
  const byShape = new Map();
  return ({ stem, paradigm }) => {
    const { tail } = declension.paradigms[paradigm].tails.find(({ tail }) => stem.endsWith(tail));
    const headLength = Math.max(0, stem.length - tail.length - SOUNDS_BEFORE_TAIL);
    const head = stem.slice(0, headLength);
    const shape = `${paradigm} ${stem.slice(headLength)} ${joinWithRetroflexion(head, 'ana').slice(-2)}`;
    if (!byShape.has(shape)) {
      const factors = endingSets.factor(declinedForms(declension, stem, paradigm));
      byShape.set(
        shape,
        factors.map((item) => ({ ...item, stem: item.stem.slice(headLength) })),
      );
    }
    const indexedHead = withClassNasals(stem).slice(0, headLength);
    return byShape.get(shape).map((item) => ({ ...item, stem: indexedHead + item.stem }));
  };
}

const tags = new Map();
const tagOf = (features) =>
  tags.get(features) ?? tags.set(features, packTag(features)).get(features);

/** The forms of one family share a stem: gacch-, agacch-, gamiṣy-. */
function familyOf({ tense, voice, verbForm, derivation }) {
  const system = PRESENT_SYSTEM.includes(tense) ? 'present' : (verbForm ?? tense);
  return `${system} ${derivation} ${voice === 'passive'}`;
}

/** { stems: [{ key, headwordId, tag, endingSet, lemmaCount }], endingSets: [Map of ending to tags] } */
export function collectStems(headwords, verbs, declension) {
  const endingSets = createEndingSets();
  const decline = createDecliner(declension, endingSets);
  const stems = [];

  function add(headword, tag, factors) {
    const lemmaCount = lemmaCountOf(headword);
    for (const [key, group] of Map.groupBy(factors, ({ stem }) => stem)) {
      const ids = [...new Set(group.map(({ endingSet }) => endingSet))];
      const endingSet = ids.reduce((first, second) => endingSets.union(first, second));
      stems.push({ key, headwordId: headword.id, tag, endingSet, lemmaCount });
    }
  }

  const sandhiForms = stemsOfSandhiForms(headwords);
  for (const headword of headwords) {
    const { key, pos } = headword;
    if (!isWord(key) || pos === 'verb' || sandhiForms.has(headword.id)) continue;
    const declined = declension.stemsOf(headword);
    const asItIs = () => endingSets.factor([[pausaForms(key)[0], 0]]);
    add(headword, packTag({ pos }), declined.length > 0 ? declined.flatMap(decline) : asItIs());
  }

  const byId = new Map(headwords.map((headword) => [headword.id, headword]));
  const verbTag = packTag({ pos: 'verb' });
  for (const { headwordId, forms, participles } of verbs) {
    const headword = byId.get(headwordId);
    const families = Map.groupBy(forms, ({ features }) => familyOf(features));
    for (const family of families.values()) {
      const derivation = tagOf(family[0].features) & MASKS.derivation;
      const tagged = ({ form, features }) => [pausaForms(form)[0], tagOf(features) ^ derivation];
      add(headword, verbTag | derivation, endingSets.factor(family.map(tagged)));
    }
    for (const [tag, group] of Map.groupBy(participles, ({ features }) => tagOf(features))) {
      add(headword, verbTag | tag, group.flatMap(decline));
    }
  }
  return { stems, endingSets: endingSets.sets };
}
