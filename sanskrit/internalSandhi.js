// Sound changes inside a word, which declension and conjugation share.

const RETROFLEX_CAUSES = 'rfFz';
const LETS_RETROFLEXION_PASS = 'aAiIuUxeEoOkKgGNpPbBmyvhM';
const MAY_FOLLOW_RETROFLEX_N = 'aAiIuUfFeEoOmyv';

/** Whether an n that came next would turn into ṇ: true of 'rAme', false of 'deve' and 'arTe'. */
export function retroflexesN(text, end = text.length) {
  for (let index = end - 1; index >= 0; index--) {
    if (RETROFLEX_CAUSES.includes(text[index])) return true;
    if (!LETS_RETROFLEXION_PASS.includes(text[index])) return false;
  }
  return false;
}

/** ṇatva (8.4.1–2) in `tail`, wherever its cause lies: 'rAm' and 'ena' give 'rAmeRa'. */
export function joinWithRetroflexion(head, tail) {
  let word = head + tail;
  for (let index = word.indexOf('n', head.length); index >= 0;) {
    const canChange = index + 1 < word.length && MAY_FOLLOW_RETROFLEX_N.includes(word[index + 1]);
    // The ghn of han keeps its n: vṛtraghnā (8.4.22).
    if (canChange && word[index - 1] !== 'G' && retroflexesN(word, index)) {
      word = `${word.slice(0, index)}R${word.slice(index + 1)}`;
    }
    index = word.indexOf('n', index + 1);
  }
  return word;
}

/** Whether an s that came next would turn into ṣ (8.3.57–59): true of 'agni' and 'vAk'. */
export const retroflexesS = (text) => /[iIuUfFeEoOkr][MH]?$/.test(text);
