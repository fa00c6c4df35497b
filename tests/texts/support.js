import { verseId } from '../../services/passageIds.js';

/** Every chapter or sarga of a text, opened. */
export async function allSections(texts, textId) {
  const { sections } = await texts.contents(textId);
  return Promise.all(sections.map(({ id }) => texts.openSection(verseId(id))));
}

export const proseOf = (spans) =>
  spans.map((span) => (span.note ? '' : (span.text ?? span))).join('');

export const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
