// The rule table, spelt out as one junction for each pair of a word's end and a following sound:
// { final, initial, coda, onset, rule }, where `coda` and `onset` are how the two are written.
import { PAUSE_RULES, RULES } from './rules.js';

const junctionsOf = (rule, initials) =>
  rule.changes.flatMap(([final, coda]) =>
    initials.map((initial) => ({ final, initial, coda, onset: rule.onset ?? initial, rule })),
  );

let junctions;

/** Every junction; those of a word in pausa have '' for an initial. */
export const allJunctions = () =>
  (junctions ??= [
    ...RULES.flatMap((rule) => junctionsOf(rule, [...rule.before])),
    ...PAUSE_RULES.flatMap((rule) => junctionsOf(rule, [''])),
  ]);

export const appliesTo = ({ rule }, word) => !rule.words || rule.words.includes(word);

const byEnds = new Map();

/** The junctions that can follow a word, before the given sound or (by default) before any. */
export function junctionsAfter(word, initial) {
  const tail = word.slice(-2);
  const ends = `${tail} ${initial}`;
  if (!byEnds.has(ends)) {
    const fits = (junction) =>
      tail.endsWith(junction.final) && (initial === undefined || junction.initial === initial);
    byEnds.set(ends, allJunctions().filter(fits));
  }
  return byEnds.get(ends).filter((junction) => appliesTo(junction, word));
}
