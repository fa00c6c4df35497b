// Spells out every verb headword from the result of the `verbs` stage. The forms run to millions,
// so they are made one verb at a time for whoever indexes them.
import { athematicPresentSystem } from '../../../sanskrit/conjugation/athematic.js';
import { finiteForms } from '../../../sanskrit/conjugation/endings.js';
import { preverbJoiner } from '../../../sanskrit/conjugation/preverbs.js';
import {
  derivedVerb,
  futureSystem,
  presentSystem,
  regularVerb,
} from '../../../sanskrit/conjugation/thematic.js';
import { VOICES } from '../../../sanskrit/features.js';
import { isInShare } from './namesakes.js';

const BOTH_VOICES = VOICES.filter((voice) => voice !== 'passive');

/** A function that gives equal features one and the same object. */
function createInterner() {
  const known = new Map();
  return (features) => {
    const identity = Object.values(features).join();
    return known.get(identity) ?? known.set(identity, features).get(identity);
  };
}

const derivedAs = (derivation, inflections) =>
  inflections.map((item) => ({ ...item, features: { ...item.features, derivation } }));

/** The tables hold all the irregular roots, so one outside them that keeps its shape is regular. */
function fromPresentStem(stem, { root, isTabled, voices }, hasTables) {
  if (hasTables && !isTabled && stem === `${root}a`) return regularVerb(stem, voices);
  return voices.flatMap((voice) => presentSystem(stem, voice));
}

/** Rules supply the voice that the tables lack, and the participle, which their list may lack. */
function fromAthematicClass(verbClass, { root, voices, athematicTables }) {
  return voices.flatMap((voice) => {
    const isTabled = athematicTables.some((table) => `${table}` === `${[verbClass, voice]}`);
    return athematicPresentSystem(root, verbClass, voice).filter(({ stem }) => stem || !isTabled);
  });
}

/** The third persons, from the weak stem that the active shares: dadṛśuḥ, dadṛśe. */
const middlePerfect = (stem) =>
  finiteForms([`${stem}e`, `${stem}Ate`, `${stem}ire`], { tense: 'perfect', voice: 'middle' });

function rootInflections(parts, hasTables) {
  const { voices } = parts;
  return [
    ...parts.inflections,
    ...parts.presentStems.flatMap((stem) => fromPresentStem(stem, parts, hasTables)),
    ...parts.athematicClasses.flatMap((verbClass) => fromAthematicClass(verbClass, parts)),
    ...parts.futureStems.flatMap((stem) => voices.flatMap((voice) => futureSystem(stem, voice))),
    ...(voices.includes('middle') ? parts.perfectStems.flatMap(middlePerfect) : []),
    ...parts.derivedStems.flatMap((stem) =>
      derivedVerb(stem, stem.endsWith('aya') ? BOTH_VOICES : voices),
    ),
    ...derivedAs(
      'causative',
      parts.causativeStems.flatMap((stem) => derivedVerb(stem, BOTH_VOICES)),
    ),
    ...derivedAs(
      'desiderative',
      parts.desiderativeStems.flatMap((stem) => derivedVerb(stem, voices)),
    ),
    ...derivedAs(
      'intensive',
      parts.intensiveStems.flatMap((stem) => presentSystem(stem, 'middle')),
    ),
  ];
}

function distinct(inflections, intern) {
  const seen = new Map();
  for (const item of inflections) {
    const features = intern(item.features);
    const spellings = seen.get(features) ?? seen.set(features, new Map()).get(features);
    const spelling = item.form ?? item.stem;
    if (!spellings.has(spelling)) spellings.set(spelling, { ...item, features });
  }
  return [...seen.values()].flatMap((spellings) => [...spellings.values()]);
}

function inflectVerb(
  { headwordId, preverbs, traits, derivations, share },
  inflections,
  declension,
) {
  const isPrefixed = preverbs.length > 0;
  const join = isPrefixed ? preverbJoiner(preverbs, traits) : (form) => [form];
  const [forms, participles] = [[], []];
  for (const inflection of inflections) {
    const { form, stem, features, needsPreverb, participle } = inflection;
    if (!isInShare(share, inflection)) continue;
    if (features.derivation && !derivations.includes(features.derivation)) continue;
    if (needsPreverb === !isPrefixed) continue;
    for (const key of join(form ?? stem)) {
      if (form) forms.push({ form: key, features });
      else {
        const stems = declension.stemsOf({ key, participle: participle ?? 'inA' });
        participles.push(...stems.map((declined) => ({ ...declined, features })));
      }
    }
  }
  return { headwordId, forms, participles };
}

/**
 * Yields { headwordId, forms: [{ form, features }], participles: [{ stem, paradigm, features }] }.
 * `forms` are the finite ones, absolutives and infinitives; equal features share one object.
 * A headword that belongs to two roots comes twice.
 */
export function* inflectVerbs({ roots, hasTables }, declension) {
  const intern = createInterner();
  for (const parts of roots) {
    const inflections = distinct(rootInflections(parts, hasTables), intern);
    for (const verb of parts.verbs) yield inflectVerb(verb, inflections, declension);
  }
}
