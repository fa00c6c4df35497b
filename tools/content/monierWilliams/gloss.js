// The one line of meaning that a result row shows.
import { cleanParagraph } from './lines.js';
import {
  CITATION,
  hasMeaning,
  isFromWordLists,
  outsideParentheses,
  SANSKRIT,
  withoutAccents,
} from './paragraph.js';

const LONGEST = 70;
const ENOUGH = 24;
const IN_FULL = {
  'partic.': 'particular',
  'patr.': 'patronymic',
  'metron.': 'metronymic',
  'fr.': 'from',
  'esp.': 'especially',
  'Comm.': 'commentary',
  'ch.': 'chapter',
};
const ABBREVIATION = /\b(?:partic|patr|metron|fr|esp|Comm(?=\. on)|ch)\./g;
const LEADING_APPARATUS =
  /^(?:[ ,;:.=&-]|⟦[^⟧]*⟧|\{[^}]*\}|(?:mfn|mf|mn|[mfn]|ind|sg|du|pl|ifc|ibc|Ved|Nom|Caus|cl|P|Ā|nom|acc|instr|dat|abl|gen|loc|id|q\.v|cf)\.|\d\.|(?:Root|mf)\b|a\. |(?:and|or|rarely|only|see)(?= (?:[⟦{,]|[mfn]\.|ifc\.|rarely)))+/;
const TRAILING_APPARATUS = /(?:[ ,;:=]|\b(?:cf|Sch|Comm|g|ib|q\.v|&c)\.|\b(?:and|or|on|see)$)+$/;

/** Cuts a gloss to a line, at a comma or semicolon where there is one. */
export function shorten(text) {
  if (text.length <= LONGEST) return text;
  const head = text.slice(0, LONGEST + 1);
  const stop = Math.max(head.lastIndexOf(','), head.lastIndexOf(';'));
  return stop >= ENOUGH / 2 ? head.slice(0, stop) : `${head.slice(0, head.lastIndexOf(' '))}…`;
}

function meaningIn(paragraph, isVerb) {
  let text = outsideParentheses(cleanParagraph(paragraph).replace(/\[/g, '(').replace(/\]/g, ')'));
  if (isVerb) text = text.slice(Math.max(0, text.search(/\bto [a-z]/))).split(':')[0];
  const clauses = text.replace(CITATION, ';').split(';').filter(hasMeaning);
  return clauses
    .filter((clause, index) => index === 0 || (isVerb && /^[ ,]*to /.test(clause)))
    .map((clause) =>
      clause
        .replace(LEADING_APPARATUS, '')
        .replace(/(?:\b(?:cf\.|see|g\.) |, =).*/, '')
        .replace(SANSKRIT, (_, sanskrit) => withoutAccents(sanskrit))
        .replace(/[{}]/g, '')
        .replace(/ +(?=[,.]| )/g, '')
        .replace(/,+/g, ',')
        .replace(/\bN\. of/g, 'name of')
        .replace(/\bwk(s?)\./g, (_, plural) => (plural ? 'works' : 'a work'))
        .replace(/\b(a|several|various|another|the|\w+\.) a work/g, '$1 work')
        .replace(ABBREVIATION, (name) => IN_FULL[name])
        .replace(TRAILING_APPARATUS, '')
        .replace(/(?<=\p{L}{5}|”) ?\.$/u, ''),
    )
    .filter(Boolean)
    .join('; ');
}

/** From an article's paragraphs: senses that texts use come before those of word lists. */
export function glossOf(paragraphs, isVerb) {
  const meaningful = paragraphs.filter(hasMeaning);
  const used = meaningful.filter((text) => !isFromWordLists(text, false));
  let gloss = '';
  for (const paragraph of used.length > 0 ? used : meaningful) {
    const meaning = meaningIn(paragraph, isVerb);
    if (gloss && (gloss.length >= ENOUGH || /^(?:name )?of /.test(meaning))) break;
    if (meaning) gloss += gloss ? `; ${meaning}` : meaning;
  }
  return shorten(gloss);
}
