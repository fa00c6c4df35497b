// Decides which words get a row of their own. The others' senses join a homonym's article.

// A word that only word lists vouch for earns its row by this many uses in the corpus.
const USES_FOR_A_ROW = 3;

const deservesRow = (word) =>
  word.pos !== null &&
  (word.count >= USES_FOR_A_ROW || !word.isMinor || (word.isRoot && !word.isPointer));

function hostOf(word, rows) {
  const nominals = rows.filter(({ pos }) => pos !== 'verb');
  const host = rows.find(({ pos }) => pos === word.pos) ?? nominals[0];
  // A noun with a meaning of its own would be lost in a verb's article.
  return host ?? (word.isPointer || !word.pos ? rows[0] : undefined);
}

/** Takes one key's words, the weightiest first. Returns its rows; the rest get a `host`. */
export function chooseRows(words) {
  const rows = words.filter(deservesRow);
  const labelledFirst = words.toSorted((first, second) => !first.pos - !second.pos);
  for (const word of labelledFirst.filter((candidate) => !rows.includes(candidate))) {
    word.host = hostOf(word, rows);
    if (word.host) word.host.senses.push(...word.senses);
    else rows.push(word);
  }
  return rows;
}
