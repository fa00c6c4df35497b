// Writes a headword's article and gloss from its share of the records.
import { keyToIast } from '../../../sanskrit/transliterate.js';
import { createSenseWriter } from '../articles/senseWriter.js';
import { glossOf } from './gloss.js';
import { cleanParagraph, linesOf } from './lines.js';
import {
  hasMeaning,
  isFromWordLists,
  outsideParentheses,
  printedToKey,
  withoutCitations,
} from './paragraph.js';
import { pointerTarget } from './references.js';
import { createLineWriter } from './spans.js';

const FALSE_LABEL = /^(?:⟦[^⟧]*⟧ )?\{?[mfn]+\.\}? ?/;
const LABEL = /^[^{]*\{[^}]*\}/;
const ONLY_LABEL = /^(?:⟦[^⟧]*⟧|\{[^}]*\}|ind\.|and|or|pl\.|du\.|[ ,.])*$/;
// These guide the eye through the printed book and say nothing without it.
const PAGE_POINTER =
  /^(?:⟦[^⟧]*⟧|[ ,]|&c\.?)*see (?:(?:pp?|cols?)\.|(?:under )?√? ?⟦[^⟧]*⟧(?= , (?:p|col)\.)|and|above|below|s\.v\.|[\d ,.])+$|similarly prefixed/;
const SYNONYM = /= ⟦/;
const IDEM = /(?<!(?:fr\.|of|√) )\bid\./;
const ADVERB =
  /⟦([^⟧]+)⟧(?: \))?(?: or ⟦[^⟧]+⟧)?(?: ,)? ind\.(?:(?<== \( ⟦[^⟧]+⟧ ind\.) \))?((?:[^();]|\([^()]*\))+)/g;
const NEIGHBOUR = /(?<=(?:=|\bsee|\bfor|\bfr\.|\bcf\.) )(?:next\b(?! [a-z])|prec\.)/g;
const NAME = /\bN\. of/;
const SHARING_REACH = 12;

const isOnlyLabel = (text) => ONLY_LABEL.test(withoutCitations(outsideParentheses(text)));

/** `sections` are those of the lexicon stage; the other options go to spans.js. */
export function createArticleWriter({ records, names, isHeadword, isSetApart }) {
  const writeLine = createLineWriter({ names, isHeadword, isSetApart });

  // The book lists "A m., B m. a plant": A's meaning is in the next record that has one.
  function sharedMeaning(index) {
    const next = records
      .slice(index + 1, index + SHARING_REACH)
      .find(({ paragraphs }) => !isOnlyLabel(paragraphs[0]));
    return next?.paragraphs[0].replace(LABEL, '') ?? '';
  }

  // "id." is the meaning printed just before it.
  function meaningBefore(index, paragraph) {
    const earlier = records
      .slice(Math.max(0, index - SHARING_REACH), index)
      .flatMap(({ paragraphs }) => paragraphs)
      .concat(records[index].paragraphs.slice(0, paragraph));
    const previous = earlier.findLast((text) => !IDEM.test(text) && !isOnlyLabel(text));
    return previous ? glossOf([previous], false) : '';
  }

  // "bhṛśam ind., see bhṛśa": the meaning is in a parenthesis of the parent, under "(am) ind."
  function adverbMeaning(record, key) {
    for (const [, form, meaning] of record.paragraphs.join(' )').matchAll(ADVERB)) {
      if (key.endsWith(printedToKey(form.replace('°', ''))) && hasMeaning(meaning))
        return ` : ${meaning}`;
    }
    return '';
  }

  function paragraphsOf([index, ...numbers], { key, pos }) {
    const record = records[index];
    let isAfterName = false;
    return numbers.map((number) => {
      const paragraph = number < 0 ? ~number : number;
      let text = record.paragraphs[paragraph];
      if (number < 0) text = text.replace(FALSE_LABEL, '');
      if (paragraph > 0) text = text.replace(`⟦${keyToIast(record.key)}⟧ {`, '{');
      if (record.paragraphs.length === 1 && isOnlyLabel(text)) text += ` ${sharedMeaning(index)}`;
      if (pos === 'indecl' && paragraph > 0 && !hasMeaning(text))
        text += adverbMeaning(record, key);
      if (IDEM.test(text))
        text = text.replace(IDEM, () => meaningBefore(index, paragraph) || 'id.');
      text = text.replace(
        NEIGHBOUR,
        (word) => `⟦${keyToIast(records[index + (word === 'next' ? 1 : -1)].key)}⟧`,
      );
      if (isAfterName && text.startsWith('of ')) text = `N. ${text}`;
      isAfterName = NAME.test(text);
      return text;
    });
  }

  function writeSection({ record, paragraphs, opensRecord }, { key, pos }) {
    const writer = createSenseWriter();
    const heading = opensRecord && record.printed !== keyToIast(key) ? `⟦${record.printed}⟧ ` : '';
    paragraphs.forEach((text, index) => {
      const paragraph = cleanParagraph(index === 0 ? heading + text : text);
      for (const line of linesOf(paragraph, pos === 'verb')) writeLine(writer, line, record, key);
    });
    return { homonym: record.key === key ? record.homonym : '', senses: writer.finish() };
  }

  /** Returns { sections, gloss }, and `pointsTo` (a key) if its main sense only refers to another. */
  return (headword, sections) => {
    const all = sections.map((section) => ({
      record: records[section[0]],
      paragraphs: paragraphsOf(section, headword),
      opensRecord: section[1] === 0,
    }));
    const telling = all.filter(
      ({ paragraphs }) => !paragraphs.every((text) => PAGE_POINTER.test(text)),
    );
    const kept = telling.length > 0 ? telling : all.slice(0, 1);
    const texts = kept.flatMap(({ paragraphs }) => paragraphs);
    const isVerb = headword.pos === 'verb';
    const gloss = glossOf(kept[0].paragraphs.some(hasMeaning) ? kept[0].paragraphs : texts, isVerb);
    const opensWithSynonym =
      !hasMeaning(texts[0]) &&
      SYNONYM.test(outsideParentheses(texts[0])) &&
      !isFromWordLists(texts[0], false);
    const pointers = gloss ? texts.slice(0, Number(opensWithSynonym)) : texts;
    const targets = pointers.map(
      (text) =>
        pointerTarget(outsideParentheses(text), kept[0].record, isHeadword, headword.key) ??
        (gloss ? null : pointerTarget(text, kept[0].record, isHeadword, headword.key)),
    );
    return {
      sections: kept
        .map((section) => writeSection(section, headword))
        .filter(({ senses }) => senses.length > 0),
      gloss,
      pointsTo: targets.find(Boolean),
    };
  };
}
