// Böhtlingk-Roth's runs of citations, such as "MBH. 3, 55. BHA10G. P. 1, 3", cut into one per work.
import { DomUtils, parseDocument } from 'htmlparser2';
import { createNameSplitter } from '../articles/abbreviations.js';
import { decodeCodes, decodeName, decodeProse } from './letterCodes.js';

const CAPITALS = /(?<![\p{L}\d])\p{Lu}[\p{Lu}\d]+(?![\p{L}\d])|(?<![\p{L}\d])J(?=\.)/gu;
const ROMAN_NUMBER = /^[IVXLC]+$/;

const SIGLA = new Map(
  'ṚV AV SV VS TS AK VP MBh TBr ŚKDr'.split(' ').map((name) => [name.toUpperCase(), name]),
);
const LEADS_ON = / (?:im|in|zu|zum|bei|nach|und) $/;

const titleCase = (word) => SIGLA.get(word) ?? word[0] + word.slice(1).toLowerCase();
const inTitleCase = (text) =>
  text
    .replace(/'S\b/g, "'s")
    .replace(/\p{Lu}{2,}/gu, (word) => (ROMAN_NUMBER.test(word) ? word : titleCase(word)));

/** An explanation without its tags, entities and the line breaks of the printed page. */
export const plainText = (markup) =>
  DomUtils.textContent(parseDocument(markup))
    .replace(/[[{]Cologne addition\]|\[Pag[^\]]*\]|= \{[\d.]+\} \?/gi, '')
    .replace(/\{[%#]|[%#]\}|(?<=\p{Ll})-(?:\r?\n| (?!und |oder ))(?=\p{Ll})/gu, '')
    .replaceAll('M\u0303', 'Ṃ')
    .replaceAll('--', '–')
    .replace(/\s+/g, ' ')
    .trim();

/** Name as shown → description, from the rows of the bibliography. */
export function worksOf(rows) {
  const works = new Map();
  for (const [, name, , description = ''] of rows) {
    const shown = inTitleCase(name.trim());
    const expansion = inTitleCase(plainText(description).replace(/^.{0,60}? = /, ''));
    if (!works.has(shown) && /\p{L}/u.test(expansion)) works.set(shown, expansion);
  }
  return works;
}

/** Makes a function from a coded run to its citations, `{ text, name }`, and the words between them. */
export function createCitationReader(rows) {
  const names = new Set(rows.map(([, name]) => inTitleCase(name.trim())));
  const knownWords = new Set([...names].flatMap((name) => name.match(/\p{L}+/gu) ?? []));
  const splitWorks = createNameSplitter(names);
  const decodedWords = new Map();

  // Scholars' names keep their j and sh: JONES, but KAUSH. is Kauṣ.
  function decodeWord(word) {
    if (!decodedWords.has(word)) {
      const [sanskrit, other] = [decodeName(word), decodeCodes(word)].map(inTitleCase);
      const isSanskrit = knownWords.has(sanskrit) || (/\d/.test(word) && !knownWords.has(other));
      decodedWords.set(word, isSanskrit ? sanskrit : other);
    }
    return decodedWords.get(word);
  }

  return (coded) => {
    const citations = [];
    for (const { text, isName } of splitWorks(decodeProse(coded.replace(CAPITALS, decodeWord)))) {
      if (isName || citations.length === 0)
        citations.push({ text, name: isName ? text : undefined });
      else citations.at(-1).text += text;
    }
    return citations.flatMap((citation) => {
      const end = citation.text.search(LEADS_ON);
      if (!citation.name && !/\d/.test(citation.text))
        return { ...citation, isProse: !/\p{Lu}/u.test(citation.text) };
      if (end < 0) return citation;
      return [
        { ...citation, text: citation.text.slice(0, end) },
        { text: citation.text.slice(end), isProse: true },
      ];
    });
  };
}
