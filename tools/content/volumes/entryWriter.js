// Writes one record of a volume: its senses, its word classes, and the words nested in it.
//
// A record is { key, keys, classes, gloss, homonym, senses, nested }:
//   key      the word as the volume's own cross-references spell it
//   keys     spellings under which the base dictionary may hold the word, likeliest first
//   synonyms { keys, classes } for each other word that the heading names (optional)
//   classes  'm', 'f' or 'n' for a noun, else the part of speech; the first is the main one
//   senses   packed, one string each
//   nested   { from, to, classes, gloss } with the range of senses that a nested word takes up, and
//            one of `keys`, `members` (what follows the record's stem) or `preverbs`
import { packArticle, senseText, unpackArticle } from '../../../services/articleFormat.js';
import { createSenseWriter } from '../articles/senseWriter.js';

const GLOSS_LENGTH = 70;
const NUMBERS_ONLY = /^(?:(?:\d+|[IVX]+|\p{Ll})[.)]\s*)*$/u;

const citedName = (text) => text.replace(/\d.*/, '').replace(/^\s+|[\s,]+$/g, '');

export const packSense = (spans) => packArticle([{ senses: [spans] }]).slice(1);

export const unpackSense = (packed) => unpackArticle(`\n${packed}`)[0].senses[0];

/** The start of a meaning, without its brackets, cut after a whole phrase or word. */
export function shortGloss(meaning) {
  const text = meaning
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, '')
    .replace(/[()[\]]/g, '')
    .replace(/(?<=\p{L})--(?=\p{L})/gu, '-')
    .replace(/\.? ?--/g, '; ')
    .replace(/\s+/g, ' ')
    .replace(/(?: ?([,;:]))+/g, '$1')
    .replace(/^[\s,;:.–-]+|[\s,;:.–-]+$/g, '');
  if (text.length <= GLOSS_LENGTH) return text;
  const start = text.slice(0, GLOSS_LENGTH);
  return /^(.{15,})[,;]/.exec(start)?.[1] ?? `${start.replace(/\s\S*$/, '')}…`;
}

export function createEntryWriter() {
  const writer = createSenseWriter();
  const main = { classes: [], meaning: '' };
  const nested = [];
  let word = main;

  function endNested() {
    writer.endSense();
    if (word !== main) word.to = writer.count();
    word = main;
  }

  const withGloss = ({ meaning, ...rest }) => ({
    ...rest,
    gloss: rest.gloss || shortGloss(meaning),
  });

  return {
    add: writer.add,
    current: writer.current,
    endSense: writer.endSense,
    endNested,
    /** The word being described: the record's own, or a nested one. */
    word: () => word,
    isNested: () => word !== main,
    isInFirstSense: () => writer.count() === (word.from ?? 0),

    /** Starts a numbered sense. Numbers that follow each other share a line: "1) a)". */
    startSense(number) {
      const spans = writer.current();
      if (spans.length > 6 || !NUMBERS_ONLY.test(senseText(spans))) writer.endSense();
      writer.add('strong', ` ${number} `);
    },

    startNested(description) {
      endNested();
      word = { from: writer.count(), classes: [], meaning: '', ...description };
      nested.push(word);
    },

    /** A citation needs no target where its text is the work's name and then numbers. */
    addCitation(text, name) {
      writer.add('citation', text, citedName(text) === name ? undefined : name);
    },

    addClass(wordClass) {
      if (wordClass && !word.classes.includes(wordClass)) word.classes.push(wordClass);
    },

    addMeaning(text) {
      if (word.meaning.length < GLOSS_LENGTH * 3) word.meaning += text;
    },

    /** Spells out an "id.": the word before, whose meaning it repeats, is not on the screen. */
    addSameAs(previousRecord) {
      const before = word === main ? previousRecord : withGloss(nested.at(-2) ?? main);
      if (!before?.gloss) return;
      writer.add('text', ` [${before.gloss}]`);
      word.meaning = before.gloss;
    },

    finish(head) {
      endNested();
      const senses = writer.finish().map(packSense);
      const written = nested.filter(({ from, to }) => to > from).map(withGloss);
      // Of two compounds with one meaning, only the second states it.
      for (let at = written.length - 2; at >= 0; at--) {
        const [each, next] = [written[at], written[at + 1]];
        if (each.members && !each.gloss && each.to === next.from) each.to = next.to;
      }
      return withGloss({ homonym: '', ...main, senses, nested: written, ...head });
    },
  };
}
