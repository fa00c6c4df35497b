// The article format that all dictionaries share, and its packing into one string for storage.
//
// An article is a list of sections, one per homonym or record: { homonym: '2', senses }.
// A sense is one line on screen, a list of spans: { type, text, target? }.
// The target is the SLP1 key of a link, or the name under which the abbreviation table explains
// a grammar label, abbreviation or citation, where that differs from the text.

const SPAN_MARKS = {
  sanskrit: '\x01',
  grammar: '\x02',
  citation: '\x03',
  abbreviation: '\x04',
  link: '\x05',
  emphasis: '\x06',
  strong: '\x07',
};
const SPAN_TYPES = new Map(Object.entries(SPAN_MARKS).map(([type, mark]) => [mark, type]));
const TARGET = '\x0e';
const SPAN_END = '\x0f';
const SECTION_BREAK = '\x1d';
const SPAN = /([\x01-\x07])([^\x0e\x0f]*)(?:\x0e([^\x0f]*))?\x0f|[^\x01-\x07]+/g;

function packSpan({ type, text, target }) {
  if (type === 'text') return text;
  return SPAN_MARKS[type] + text + (target ? TARGET + target : '') + SPAN_END;
}

export const packArticle = (sections) =>
  sections
    .map(({ homonym = '', senses }) =>
      [homonym, ...senses.map((spans) => spans.map(packSpan).join(''))].join('\n'),
    )
    .join(SECTION_BREAK);

const unpackSense = (line) =>
  Array.from(line.matchAll(SPAN), ([whole, mark, text, target]) =>
    mark
      ? { type: SPAN_TYPES.get(mark), text, ...(target && { target }) }
      : { type: 'text', text: whole },
  );

export const unpackArticle = (packed) =>
  packed.split(SECTION_BREAK).map((section) => {
    const [homonym, ...lines] = section.split('\n');
    return { homonym, senses: lines.map(unpackSense) };
  });

export const senseText = (spans) => spans.map((span) => span.text).join('');

export const articleText = (sections) =>
  sections.map(({ senses }) => senses.map(senseText).join('\n')).join('\n\n');
