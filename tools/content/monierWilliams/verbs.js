// What a verb's article says of its conjugation.
import { unique } from '../unique.js';
import { printedToKey, withoutAccents } from './paragraph.js';
import { preverbsAndRoot } from './preverbs.js';

const DERIVED = /(?<!\b(?:as|of|=|the) )(?=\b(?:Caus|Desid|Intens)\.|(?<=[:;] )Pass\.)/;
const THIRD_SINGULAR = /⟦-?([^⟧ °]+t[ie])⟧/g;
const OTHER_TENSE = /\b(?:fut|aor|pf|perf|Subj|pl)\./;
const VOICES = { active: /[ (]P\.|ti⟧/, middle: /[ (]Ā\.|t[eé]⟧/ };

function stemsIn(text) {
  const clauses = text.split(/[;():]/).filter((clause) => !OTHER_TENSE.test(clause));
  const plain = withoutAccents(clauses.join(' '));
  return Array.from(plain.matchAll(THIRD_SINGULAR), ([, form]) => printedToKey(form).slice(0, -2));
}

/** From the paragraphs of a verb's records, the weightiest first. Stems come without preverbs. */
export function describeVerb(printed, texts) {
  const clauses = texts.map((text) => ` ${text}`.split(DERIVED));
  const primary = clauses.map(([first]) => first.split(/ to (?!⟦)/)[0]).join(' ; ');
  const derived = (name) =>
    unique(
      clauses
        .flat()
        .filter((clause) => clause.startsWith(name))
        .flatMap(stemsIn),
    );
  const { preverbs, root } = preverbsAndRoot(printed, texts[0]);
  const isFuture = (stem) => /[sz]ya$/.test(stem) && !/[sz](?:ya)?$/.test(root);
  const classes = Array.from(
    primary.matchAll(/cl\. ?((?:\d+\b(?!\.? ?(?:sg|du|pl))[ .,]*(?:and |or )?)+)/g),
  ).flatMap(([, numbers]) => numbers.match(/\d+/g).map(Number));
  return {
    classes: unique(classes.filter((number) => number >= 1 && number <= 10)),
    voices: Object.keys(VOICES).filter((voice) => VOICES[voice].test(primary)),
    preverbs,
    root,
    presentStems: unique(stemsIn(primary)).filter((stem) => !isFuture(stem)),
    causativeStems: derived('Caus.').filter((stem) => stem.endsWith('aya')),
    desiderativeStems: derived('Desid.').filter((stem) => /[sz]a$/.test(stem)),
  };
}
