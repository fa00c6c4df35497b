// Builds the senses of an article (see services/articleFormat.js) from pieces of running text.

const UNWANTED_SPACE = /[\x00-\x1f\xa0]| {2}| [,;:.)\]]|[([] /;
const CLOSES = /^(?:[,;:)\]]|\.(?!\.))/;
const OPENS = /[([]$/;
const HAS_CONTENT = /[\p{L}\d]/u;
const JOINABLE = new Set(['text', 'sanskrit', 'emphasis']);

const tidy = (text) =>
  UNWANTED_SPACE.test(text)
    ? text
        .replace(/[\x00-\x20\xa0]+/g, ' ')
        .replace(/ (?=[,;:)\]]|\.(?!\.))/g, '')
        .replace(/([([]) /g, '$1')
    : text;

/**
 * Spaces are put right as pieces are added: single, outside styled spans, none before a closing
 * mark or at the ends of a sense. Neighbouring pieces of one plain style become one span.
 */
export function createSenseWriter() {
  const senses = [];
  let spans = [];
  let spaceIsDue = false;

  function append(type, text, target) {
    const last = spans.at(-1);
    const space = last && spaceIsDue && !CLOSES.test(text) && !OPENS.test(last.text) ? ' ' : '';
    if (last?.type === type && JOINABLE.has(type)) last.text += space + text;
    else if (type === 'text') spans.push({ type, text: space + text });
    else {
      if (last?.type === 'text') last.text += space;
      else if (space) spans.push({ type: 'text', text: space });
      spans.push(target ? { type, text, target } : { type, text });
    }
  }

  /** Ends the current sense. One of nothing but punctuation is dropped. */
  function endSense() {
    if (spans.some(({ text }) => HAS_CONTENT.test(text))) senses.push(spans);
    spans = [];
    spaceIsDue = false;
  }

  return {
    add(type, piece, target) {
      const spaced = tidy(piece);
      const text = spaced.trim();
      spaceIsDue ||= spaced.startsWith(' ');
      if (!text) return;
      append(type, text, target);
      spaceIsDue = spaced.endsWith(' ');
    },
    endSense,
    /** The spans of the sense being written. */
    current: () => spans,
    /** How many senses have been ended. */
    count: () => senses.length,
    finish() {
      endSense();
      return senses;
    },
  };
}
