// Decides which words get a row of their own. The others' senses join a homonym's article.

// A word that only word lists vouch for earns its row by this many uses in the corpus.
const USES_FOR_A_ROW = 3;
const USES_FOR_A_POINTER_ROW = 25;

const deservesRow = (word) =>
  word.pos !== null &&
  (word.count >= (word.isPointer ? USES_FOR_A_POINTER_ROW : USES_FOR_A_ROW) ||
    !word.isMinor ||
    word.keepsRow ||
    (word.isRoot && !word.isPointer));

// "kalkin m. = kalki" is no sense of the adjective, if texts use it and another dictionary has it.
const isVouchedNoun = ({ key, pos, genders, count, isPointer }, witnesses) =>
  isPointer && pos === 'noun' && count > 0 && witnesses(key).includes(genders[0]);

function hostOf(word, rows, witnesses) {
  const alike = rows.find(({ pos }) => pos === word.pos);
  if (alike || isVouchedNoun(word, witnesses)) return alike;
  const host = rows.find(({ pos }) => pos !== 'verb');
  // A noun with a meaning of its own would be lost in a verb's article.
  return host ?? (word.isPointer || !word.pos ? rows[0] : undefined);
}

// If the corpus has kusumbha only as a neuter, that is still the safflower of "m. safflower" and
// not the gold of "n. gold, L.": the noun takes the second gender and its uses.
function mergeOtherGender(words) {
  const nouns = words.filter(({ pos }) => pos === 'noun');
  const [main] = nouns;
  const used = nouns.find(({ isMinor, count }) => isMinor && count >= USES_FOR_A_ROW);
  if (!used || main.isMinor || main.count > 0) return;
  main.genders = [...new Set([...main.genders, ...used.genders])];
  [main.lemmas, main.count, used.count] = [used.lemmas, used.count, 0];
}

/** Takes one key's words, the weightiest first. Returns its rows; the rest get a `host`. */
export function chooseRows(words, witnesses) {
  mergeOtherGender(words);
  const rows = words.filter(deservesRow);
  const labelledFirst = words.toSorted((first, second) => !first.pos - !second.pos);
  for (const word of labelledFirst.filter((candidate) => !rows.includes(candidate))) {
    word.host = hostOf(word, rows, witnesses);
    if (word.host)
      word.host.senses.push(...word.senses.map((sense) => ({ ...sense, isGuest: true })));
    else rows.push(word);
  }
  return rows;
}
