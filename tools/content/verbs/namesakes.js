// Verbs of one spelling, such as as "to be" and as "to throw", share one table of forms. The rarer
// takes from it only its own present system, and the commoner all that is not the rarer's alone.
import { athematicPresentSystem } from '../../../sanskrit/conjugation/athematic.js';
import { presentSystem } from '../../../sanskrit/conjugation/thematic.js';

const ATHEMATIC_CLASSES = [2, 3, 5, 7, 8, 9];
const VOICES = ['active', 'middle'];

const spellingOf = ({ form, stem }) => form ?? stem;

function presentSpellings(root, { classes, presentStems }) {
  const thematic = presentStems.filter((stem) => stem.endsWith('a'));
  const athematic = classes.filter((number) => ATHEMATIC_CLASSES.includes(number));
  const inflections = VOICES.flatMap((voice) => [
    ...thematic.flatMap((stem) => presentSystem(stem, voice)),
    ...athematic.flatMap((number) => athematicPresentSystem(root, number, voice)),
  ]);
  return new Set(inflections.map(spellingOf));
}

/** For one of a root's simple verbs, `only` or `except`: a set of its forms and participle stems. */
export function shareOf(headword, namesakes) {
  const { key, homonym, verb } = headword;
  if (homonym) return { only: presentSpellings(key, verb) };
  const rarer = namesakes.filter((other) => other.homonym);
  if (rarer.length === 0) return {};
  const theirs = new Set(rarer.flatMap((other) => [...presentSpellings(key, other.verb)]));
  return { except: theirs.difference(presentSpellings(key, verb)) };
}

export const isInShare = ({ only, except }, inflection) =>
  only ? only.has(spellingOf(inflection)) : !except?.has(spellingOf(inflection));
