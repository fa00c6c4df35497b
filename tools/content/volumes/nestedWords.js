// Works out the keys of the compounds and prefixed verbs that a record gives only in part.
import { join } from '../../../sanskrit/sandhi/join.js';
import { unique } from './spelling.js';

// How a stem ends as the first member of a compound, before sandhi.
const AS_FIRST_MEMBER = [
  [/(?<=[ai])n$/, ''],
  [/[sr]$/, 'H'],
  [/[dD]$/, 't'],
  [/[cjS]$/, 'k'],
  [/[jSz]$/, 'w'],
  [/B$/, 'p'],
  [/^mahat$/, 'mahA'],
];

function joinings(left, right) {
  const changed = AS_FIRST_MEMBER.filter(([ending]) => ending.test(left));
  const firsts = [...changed.map(([ending, to]) => left.replace(ending, to)), left];
  return [...firsts.map((first) => join(first, right)), left + right];
}

/** For each word that `word` names, the keys that it may have. `stems` are those of its parent. */
export function keysOfNested({ keys, members, preverbs, stems: ownStems = [] }, stems) {
  if (keys) return [keys];
  if (preverbs) {
    return preverbs
      .filter(Boolean)
      .map((preverb) => unique(stems.flatMap((root) => joinings(preverb, root))));
  }
  const firsts = [...ownStems, ...stems].filter(Boolean);
  return members.map((spellings) =>
    unique(
      firsts.flatMap((stem) =>
        spellings.filter(Boolean).flatMap((member) => joinings(stem, member)),
      ),
    ),
  );
}
