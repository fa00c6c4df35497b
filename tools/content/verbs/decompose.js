// Works out which root a verb headword belongs to, and with which preverbs.
import { stripPreverbs, traitsOf } from '../../../sanskrit/conjugation/preverbs.js';

/** The dictionary's own spelling, then the one that joining preverbs gives. */
const spellingsOf = (key) =>
  new Set([
    key,
    key
      .replace(/M(?=[pPbBm])/g, 'm')
      .replace(/sa(N(?=[kKgG])|Y(?=[cCjJ])|n(?=[tdDn]))/g, 'saM')
      .replace(/(?<=[aAiu])C(?=.)/, 'cC'),
  ]);

/** A noun or adverb that serves as a preverb, as it is before sandhi: aṅgī, namas, alam, śrad. */
function withOtherPrefix(key, root) {
  if (!key.endsWith(root) || key === root) return null;
  const written = key.slice(0, -root.length);
  const prefixes = [
    written.replace(/[zHr]$/, 's').replace(/M$/, 'm'),
    written.replace(/o$/, 'as'),
    written,
  ];
  const traitsFor = (prefix) => traitsOf([prefix], root, key);
  const prefix = prefixes.find(traitsFor);
  return prefix ? [{ root, preverbs: [prefix], traits: traitsFor(prefix) }] : null;
}

/**
 * [{ root, preverbs, traits }]: two where the spelling hides the difference, as upās (as and ās).
 * `weights` has every known root, with its count in the corpus.
 */
export function decompose({ key, isRoot, verb }, weights) {
  const simple = [{ root: key, preverbs: [] }];
  const statedRoot = verb?.preverbs?.length > 0 ? verb.root : null;
  if (!statedRoot && (isRoot || key.endsWith('a'))) return simple;

  const isCandidate = (form) => weights.has(form) || form === statedRoot;
  const merit = ({ form, preverbs }) => [
    weights.has(form),
    form === statedRoot,
    preverbs.length === verb?.preverbs?.length,
    -preverbs.length,
    weights.get(form) ?? 0,
  ];
  const byMerit = (first, second) => {
    const [own, other] = [merit(first), merit(second)];
    return other.map((value, index) => value - own[index]).find(Boolean) ?? 0;
  };
  const parses = [...spellingsOf(key)]
    .flatMap((spelling) => stripPreverbs(spelling, isCandidate))
    .sort(byMerit);
  const [best] = parses;
  const isRival = ({ form, preverbs }) =>
    !statedRoot &&
    form !== best.form &&
    weights.get(form) > 0 &&
    `${preverbs}` === `${best.preverbs}`;
  if (best) {
    const kept = [best, ...parses.filter(isRival).slice(0, 1)];
    return kept.map(({ form, preverbs, traits }) => ({ root: form, preverbs, traits }));
  }
  const root = statedRoot ?? key.match(/(?<=...)(kf|BU)$|(?<=[rI])as$/)?.[0];
  return (root && withOtherPrefix(key, root)) || simple;
}
