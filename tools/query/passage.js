import { keyToIast } from '../../sanskrit/transliterate.js';
import { paragraphId, sectionIdOf, verseId } from '../../services/passageIds.js';

const REFERENCE = /^(?:(gita)\s+|(ramayana)\s+([1-9])\.)(\d{1,3})\.(\d{1,3})$/;

const plainText = (spans) =>
  spans.map((span) => (span.note ? `[${span.note}]` : (span.text ?? span))).join('');

const inIast = (key) => (key ? keyToIast(key) : null);

async function findPassage(texts, line) {
  const match = line.trim().toLowerCase().match(REFERENCE);
  if (!match) throw new Error('Name a passage like "gita 2.13" or "ramayana 1.1.1".');
  const [book, sectionNumber, number] = match.slice(3).map((digits) => Number(digits ?? 0));
  const sectionId = sectionIdOf(match[1] ?? match[2], book, sectionNumber);
  const section = await texts.openSection(verseId(sectionId));
  const wanted = (section.language === 'en' ? paragraphId : verseId)(sectionId, number);
  const passage = section.passages.find(({ id, lastId }) => id <= wanted && wanted <= lastId);
  if (!passage || section.id !== sectionId) throw new Error(`There is no ${line.trim()}.`);
  return { passage, language: section.language };
}

export async function answer({ texts }, line) {
  const { passage, language } = await findPassage(texts, line);
  const prose = plainText(passage.body) || null;
  return {
    reference: passage.reference,
    sanskrit: inIast(passage.sanskrit),
    russian: language === 'ru' ? prose : null,
    english: language === 'en' ? prose : null,
    commentarySa: inIast(passage.commentary?.sanskrit),
    commentaryRu: passage.commentary?.russian ?? null,
    footnotes: passage.footnotes.map(({ marker, body }) => ({ marker, body: plainText(body) })),
  };
}
