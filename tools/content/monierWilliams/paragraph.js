// What a paragraph (see readPage.js) says once its apparatus is taken away.
import { iastToKey } from '../../../sanskrit/transliterate.js';

const PLACE = String.raw`(?:[ivxlc]+\b|\d+(?:[-/]\d+)*\b)(?: ?ff?\.)?`;
const PLACES = String.raw`${PLACE}(?:(?: ?[,;] ?|\.| and | )${PLACE}(?!(?:st|nd|rd|th)\b|\. ?(?:⟦|sg|du|pl)))*`;
const WORK = String.raw`(?:ib\.|\p{Lu}[\p{L}\d-]*(?:\.\p{Lu}\p{L}*)*\.?)`;

/** A citation; its groups are the work and the place in it, either of which may be missing. */
export const CITATION = new RegExp(String.raw`Lit\. ?(?!Lit\.)(${WORK})?(?: ?(${PLACES}))?`, 'gu');
export const SANSKRIT = /⟦([^⟧]*)⟧/g;

// Works that list words without using them.
const WORD_LISTS = new Set(
  'L. Gal. W. Uṇ. Uṇvṛ. Pāṇ. Vop. Dhātup. Kāś. Siddh. Gaṇar. Naigh. Npr. Pat.'.split(' '),
);

const APPARATUS = new RegExp(
  String.raw`⟦[^⟧]*⟧|\{[^}]*\}|\b(?:mfn|mf|mn|[mfnpg]|ind|cols?|s\. ?v|qq?\.vv?|comp|w\.r|v\.l|prec|id|if?b?c|cf|sg|du|pl|fr|Sch|cl|P|Nom|Caus|nom|acc|instr|dat|abl|gen|loc|Ved|ib|prob|esp)\.|\b(?:see|See|under|above|below|in|for|of|and|or|next|also|only|Root|ib)\b|&c|Ā\.`,
  'g',
);

export const withoutAccents = (iast) =>
  iast
    .normalize('NFD')
    .replace(/(?<!s)\u0301|[\u0300\u0302^]/g, '')
    .normalize('NFC');

/** The parts of Sanskrit as the book prints it, as keys: 'anu-√ gam:1' gives anu and gam. */
export const printedParts = (printed) =>
  withoutAccents(printed)
    .split(/[-√:\d ]+/)
    .filter(Boolean)
    .map(iastToKey);

export const printedToKey = (printed) => printedParts(printed).join('');

export function outsideParentheses(text) {
  if (!text.includes('(')) return text;
  let depth = 0;
  let outside = '';
  for (const piece of text.split(/([()])/)) {
    if (piece === '(') depth++;
    else if (piece === ')') depth = Math.max(0, depth - 1);
    else if (depth === 0) outside += piece;
  }
  return outside.replace(/ +/g, ' ').trim();
}

export const withoutCitations = (text) => text.replace(CITATION, '');

/** False for a paragraph that only labels the word or points to another. */
export function hasMeaning(text) {
  const outside = withoutCitations(outsideParentheses(text));
  const isNumber = / \d+(?: |$)/.test(outside) && !/see|for|=|col\./.test(outside);
  return isNumber || /\p{L}{2}/u.test(outside.replace(APPARATUS, ''));
}

/** Whether only word lists vouch for a sense; `previous` answers for one that cites "ib.". */
export function isFromWordLists(text, previous) {
  const works = Array.from(text.matchAll(CITATION), ([, work]) => work).filter(Boolean);
  return (
    works.length > 0 && works.every((work) => (work === 'ib.' ? previous : WORD_LISTS.has(work)))
  );
}
