import { keyToIast } from '../../sanskrit/transliterate.js';
import { paragraphId, sectionIdOf, verseId } from '../../services/passageIds.js';

const REFERENCE = /^(?:(gita)\s+|(ramayana)\s+([1-9])\.)(\d{1,3})\.(\d{1,3})$/;

const plainText = (spans) =>
  spans.map((span) => (span.note ? `[${span.note}]` : (span.text ?? span))).join('');

const inIast = (key) => (key ? keyToIast(key) : null);

/** The passage that holds a verse, or all the parts of one of Dutt's paragraphs. */
async function findParts(texts, line) {
  const match = line.trim().toLowerCase().match(REFERENCE);
  if (!match) throw new Error('Name a passage like "gita 2.13" or "ramayana 1.1.1".');
  const [book, sectionNumber, number] = match.slice(3).map((digits) => Number(digits ?? 0));
  const sectionId = sectionIdOf(match[1] ?? match[2], book, sectionNumber);
  const section = await texts.openSection(verseId(sectionId));
  const isEnglish = section.language === 'en';
  const [from, to] = [number, number + 1].map((n) =>
    (isEnglish ? paragraphId : verseId)(sectionId, n),
  );
  const parts = section.passages.filter(({ id, lastId }) => id < to && lastId >= from);
  if (parts.length === 0 || section.id !== sectionId)
    throw new Error(`There is no ${line.trim()}.`);
  return { parts, isEnglish };
}

export async function answer({ texts }, line) {
  const { parts, isEnglish } = await findParts(texts, line);
  const [passage] = parts;
  const prose = parts.map(({ body }) => plainText(body)).join(' ') || null;
  return {
    reference: passage.reference,
    sanskrit: inIast(passage.sanskrit),
    russian: isEnglish ? null : prose,
    english: isEnglish ? prose : null,
    commentarySa: inIast(passage.commentary?.sanskrit),
    commentaryRu: passage.commentary?.russian ?? null,
    footnotes: parts
      .flatMap(({ footnotes }) => footnotes)
      .map(({ marker, body }) => ({ marker, body: plainText(body) })),
  };
}
