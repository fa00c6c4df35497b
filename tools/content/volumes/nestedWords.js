// Works out the keys of the compounds and prefixed verbs that a record gives only in part.
import { join } from '../../../sanskrit/sandhi/join.js';
import { pausaForms } from '../../../sanskrit/sandhi/pausa.js';
import { unique } from '../unique.js';

// As the first member of a compound, a stem in -an or -in loses its n.
const asFirstMember = (stem) => stem.replace(/(?<=[ai])n$/, '').replace(/^mahat$/, 'mahA');

const joinings = (left, right) => [
  ...[...pausaForms(asFirstMember(left)), left].map((first) => join(first, right)),
  left + right,
];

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
