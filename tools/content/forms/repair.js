// The corpus's unsandhied forms are often not the word that the text has: a bare stem (rājñ for
// rājan), another form of the same meaning (mama for me), or nothing. Each token's forms are joined
// and compared with the token as written, and replaced by what does spell it.
import { spells } from '../../../sanskrit/sandhi/join.js';
import { allJunctions } from '../../../sanskrit/sandhi/junctions.js';
import { pausaForms, withClassNasals } from '../../../sanskrit/sandhi/pausa.js';
import { isWord } from './isWord.js';

const MAX_TRIES = 40;
const SHARED_START = 2;

// The corpus has ṁ for candrabindu, and one corrupt letter for both ḷ and ḻ.
const mended = (key) =>
  key
    .replace(/ṁ/g, 'M')
    .replace(/(?<=[aAiIuUfeEoO])\uffb1/g, 'L')
    .replace(/\uffb1/g, 'x');

// The corpus writes saḥ and eṣaḥ now with their visarga and now without.
const FULL_PRONOUNS = { 'tad sa': 'saH', 'etad eza': 'ezaH' };

function ownSpellings({ form, lemma }) {
  const pronoun = FULL_PRONOUNS[`${lemma} ${form}`];
  if (pronoun) return [pronoun, form];
  const key = mended(form.replace(/Aṁ$/, 'An'));
  if (!isWord(key)) return [];
  const spellings = pausaForms(key);
  return /[aA]H$/.test(key) ? [...spellings, spellings[0].replace(/H$/, 'r')] : spellings;
}

function* tokensOf({ words, startsToken, sentenceEnds, sentenceTexts }) {
  let start = 0;
  for (const [sentence, end] of sentenceEnds.entries()) {
    const texts = sentenceTexts[sentence].split(' ');
    const starts = [];
    for (let index = start; index < end; index++) if (startsToken[index]) starts.push(index);
    for (const [place, first] of starts.entries()) {
      const text = starts.length === texts.length ? withClassNasals(mended(texts[place])) : null;
      yield { first, text, types: words.subarray(first, starts[place + 1] ?? end) };
    }
    start = end;
  }
}

const CODAS = Map.groupBy(
  allJunctions().filter(({ onset, initial, rule }) => (onset || !initial) && !rule.rare),
  ({ coda }) => coda,
);

/** The words that a token of one word could be, with its final sandhi undone. */
function wordsWrittenAs(text) {
  const word = text.replace(/^'/, 'a');
  const undone = [1, 2, 3].flatMap((length) =>
    (CODAS.get(word.slice(-length)) ?? []).map(({ final }) => word.slice(0, -length) + final),
  );
  return [...new Set([...pausaForms(word), ...undone])].filter(isWord);
}

/** For each type, the forms to try: its own, its lemma's with the same tags, then the text's. */
function spellingsOfTypes(corpus) {
  const { types } = corpus;
  const own = types.map(ownSpellings);
  const cellOf = ({ lemma, features }) => `${lemma} ${features}`;
  const cells = new Map();
  const formsOfLemma = new Set();
  const addToCell = (type, form) =>
    cells.set(cellOf(type), (cells.get(cellOf(type)) ?? new Set()).add(form));
  for (const [index, type] of types.entries()) {
    if (own[index].length === 0) continue;
    addToCell(type, own[index][0]);
    formsOfLemma.add(`${type.lemma} ${own[index][0]}`);
  }

  for (const { text, types: indexes } of tokensOf(corpus)) {
    if (indexes.length > 1 || !text) continue;
    const type = types[indexes[0]];
    const fits = (form) => form === text || spells([form], text);
    if (own[indexes[0]].some(fits) || [...(cells.get(cellOf(type)) ?? [])].some(fits)) continue;
    const guesses = wordsWrittenAs(text);
    const known = guesses.find((guess) => formsOfLemma.has(`${type.lemma} ${guess}`));
    // An unknown form is taken only where sandhi leaves no doubt about how it ends.
    const isPlain = guesses.length === 1 || /[mMHnkti]$/.test(text);
    const isAkin = !type.form || text.startsWith(type.form.slice(0, SHARED_START));
    const form = known ?? (isPlain && isAkin ? guesses[0] : undefined);
    if (form) addToCell(type, form);
  }
  return types.map((type, index) => [
    ...new Set([...own[index], ...(cells.get(cellOf(type)) ?? [])]),
  ]);
}

/** The first choice of one form for each word that spells the text, changing two words at most. */
function formsSpelling(options, text) {
  if (options.some((forms) => forms.length === 0)) return null;
  const first = options.map((forms) => forms[0]);
  if (spells(first, text)) return first;
  const changes = options.flatMap((forms, place) => forms.slice(1).map((form) => [place, form]));
  const single = changes.map(([place, form]) => first.with(place, form));
  const found = single.find((forms) => spells(forms, text));
  if (found || changes.length > MAX_TRIES) return found ?? null;
  const double = single.flatMap((forms) => changes.map((change) => forms.with(...change)));
  return double.find((forms) => spells(forms, text)) ?? null;
}

/** The form of each word of the corpus, as an index into `forms`; -1 where none spells the text. */
export function repairForms(corpus) {
  const spellings = spellingsOfTypes(corpus);
  const indexes = new Map();
  const formOfWord = new Int32Array(corpus.words.length).fill(-1);
  for (const { first, text, types } of tokensOf(corpus)) {
    if (!text) continue;
    const options = Array.from(types, (type) => spellings[type]);
    const isAsWritten = options.length === 1 && options[0][0] === text;
    for (const [place, form] of (isAsWritten
      ? [text]
      : (formsSpelling(options, text) ?? [])
    ).entries()) {
      if (!indexes.has(form)) indexes.set(form, indexes.size);
      formOfWord[first + place] = indexes.get(form);
    }
  }
  return { forms: [...indexes.keys()], formOfWord };
}
