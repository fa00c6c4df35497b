// The classes of word whose sequences the analyzer knows. Each of the commonest readings is a class
// of its own; the others are classed by the part of their tag that bears on their neighbours.
import { MASKS, packTag, unpackTag } from '../../sanskrit/tags.js';

/** Stands for the start or end of a sentence. */
export const BOUNDARY = 0;
export const COMMONEST_READINGS = 150;
/** A class's pull on the next is stored in a signed byte, in these steps. */
export const AFFINITY_STEPS_PER_NAT = 12;

const NOMINAL = MASKS.pos | MASKS.case | MASKS.number | MASKS.gender | MASKS.compound;

export function classTagOf(tag) {
  const { pos, features } = unpackTag(tag);
  const { person, number, tense, voice, verbForm } = features;
  if (features.case || features.compound) return tag & NOMINAL;
  if (!person) return packTag({ pos: verbForm ? pos : 'indecl', verbForm });
  const mood = tense === 'imperative' ? tense : undefined;
  return packTag({ pos, person, number, tense: mood, voice: voice === 'passive' && voice });
}

/** Returns a reading's class, given the class tags that the corpus has; any other is the last class. */
export function createClassifier(classTags) {
  const firstTagClass = COMMONEST_READINGS + 1;
  const byClassTag = new Map(classTags.map((tag, index) => [tag, firstTagClass + index]));
  const size = firstTagClass + classTags.length + 1;
  const byTag = new Map();

  function classOf({ rank, tag }) {
    if (rank && rank <= COMMONEST_READINGS) return rank;
    if (!byTag.has(tag)) byTag.set(tag, byClassTag.get(classTagOf(tag)) ?? size - 1);
    return byTag.get(tag);
  }
  return { size, classOf };
}
