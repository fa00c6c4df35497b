// The one line of meaning that a result row shows.
import { senseText } from '../../../services/articleFormat.js';
import { cleanParagraph } from './lines.js';
import {
  CITATION,
  hasMeaning,
  isFromWordLists,
  outsideParentheses,
  SANSKRIT,
  withoutAccents,
} from './paragraph.js';
import { withoutStrayMarks } from './punctuation.js';

const LONGEST = 70;
const ENOUGH = 24;
const IN_FULL = [
  [/\bN\. of/g, 'name of'],
  [/\bof wk\./g, 'of a work'],
  [/\bwk(s?)\./g, 'work$1'],
  [/\bpartic\./g, 'particular'],
  [/\bpatr\./g, 'patronymic'],
  [/\bmetron\./g, 'metronymic'],
  [/\bfr\./g, 'from'],
  [/\besp\./g, 'especially'],
  [/(?<=\b(?:a|the) )Comm\./g, 'commentary'],
  [/\bch\./g, 'chapter'],
  [/\bpr\. ?p\./g, 'present participle'],
  [/\bind\. ?p\./g, 'absolutive'],
  [/^p\. (?=having|not )/g, ''],
  [/\bsev\./g, 'several'],
  [/\binf\./g, 'infinitive'],
  [/(?<=participle) [PĀ]\./g, ''],
  [/√ (?:\d\.? )?/g, '√'],
  [/(?<=[a-z]) (?=[mfn]\. )/g, '; '],
  [/^\d, |(?<=[a-z]), \d$/g, ''],
];
const NAME = /^(?:name )?of /;
const LEADING_APPARATUS =
  /^(?:[ ,;:.=&-]|⟦[^⟧]*⟧|\{[^}]*\}|(?:mfn|mf|mn|[mfn]|ind|sg|du|pl|ifc|ibc|Ved|Nom|Caus|cl|P|Ā|nom|acc|instr|dat|abl|gen|loc|id|q\.v|cf)\.|\d\.|(?:Root|mf)\b|a\. |(?:and|or|rarely|only|see)(?= (?:[⟦{,]|[mfn]\.|pl\.|ifc\.|rarely)))+/;
const TRAILING_APPARATUS = /(?:[ ,;:=]|\b(?:cf|Sch|Comm|g|ib|q\.v|&c)\.|\b(?:and|or|Comm\. on)$)+$/;

/** Cuts a gloss to a line, at a comma or semicolon where there is one. */
export function shorten(gloss) {
  const text = withoutStrayMarks(gloss)
    .replace(/ \.(?= |$)/g, '')
    .replace(/^[ ,;.]+/, '')
    .trim();
  if (text.length <= LONGEST) return text;
  const head = text.slice(0, LONGEST + 1);
  const stop = Math.max(head.lastIndexOf(','), head.lastIndexOf(';'));
  return stop >= ENOUGH / 2 ? head.slice(0, stop) : `${head.slice(0, head.lastIndexOf(' '))}…`;
}

const spelledOut = (text) =>
  IN_FULL.reduce((result, [short, full]) => result.replace(short, full), text);

function meaningIn(paragraph, isVerb) {
  let text = outsideParentheses(cleanParagraph(paragraph).replace(/\[/g, '(').replace(/\]/g, ')'));
  if (isVerb) text = text.slice(Math.max(0, text.search(/\bto [a-z]/))).split(':')[0];
  const clauses = text.replace(CITATION, ';').split(';').filter(hasMeaning);
  return clauses
    .filter((clause, index) => index === 0 || (isVerb && /^[ ,]*to /.test(clause)))
    .map((clause) =>
      clause
        .replace(LEADING_APPARATUS, '')
        .replace(
          /(?:(?<![.\w])(?:cf\.|g\.|Comm\. on[ ,]*$|see(?= (?:[⟦√\d]|under|above|below|p\.|col\.)))|, =).*/,
          '',
        )
        .replace(SANSKRIT, (_, sanskrit) => withoutAccents(sanskrit))
        .replace(/[{}]/g, '')
        .replace(/ +(?=[,.]| )/g, '')
        .replace(/,+/g, ',')
        .replace(TRAILING_APPARATUS, '')
        .replace(/(?<=[ -]\p{Ll}{3,}|\p{L}{4}|”)(?<!\bwks?) ?\.$/u, ''),
    )
    .filter(Boolean)
    .map(spelledOut)
    .join('; ');
}

/** From an article's paragraphs: senses that texts use come before those of word lists. */
export function glossOf(paragraphs, isVerb) {
  const meaningful = paragraphs.filter(hasMeaning);
  const used = meaningful.filter((text) => !isFromWordLists(text, false));
  let gloss = '';
  const [first] = meaningful;
  const leading = used.length > 0 && used[0] !== first && meaningIn(used[0], isVerb);
  // A plant that only word lists name is still likelier to be meant than a poet or a river alone.
  if (leading && NAME.test(leading))
    return shorten(`${meaningIn(first, isVerb)}; ${leading}`.replace(/^; /, ''));
  for (const paragraph of used.length > 0 ? used : meaningful) {
    const meaning = meaningIn(paragraph, isVerb);
    if (gloss && (gloss.length >= ENOUGH || NAME.test(meaning))) break;
    if (meaning) gloss += gloss ? `; ${meaning}` : meaning;
  }
  return shorten(gloss);
}

/** For an article with no meaning outside parentheses: its first line, less heading and citations. */
export function openingOf(spans) {
  const start = spans.findIndex(
    ({ type, text }) => type !== 'sanskrit' && type !== 'grammar' && text.trim(),
  );
  const opening = senseText(
    spans.slice(Math.max(0, start)).filter(({ type }) => type !== 'citation'),
  )
    .replace(/[ ;,]*([;,])(?=[ ;,]|$)/g, '$1')
    .replace(/\([ ;,]*/g, '(')
    .replace(/[ ;,]*\)/g, ')')
    .replace(/\(\)|^[ ;,.]+|[ ;,.]+$/g, '')
    .replace(/ +(?=[ ,;])/g, '')
    .replace(/^\(([^()]*)\)$/, '$1')
    .trim();
  return /\p{L}/u.test(opening) ? opening : senseText(spans);
}
