import { placeOfPassage } from './passageIds.js';

/** One reading position for each text: a passage, and an offset within it (docs/texts.md). */
export function createPositions({ user }) {
  return {
    /** { passageId, offset }, or null for a text not yet opened. */
    read: (textId) =>
      user.get('SELECT passage_id AS passageId, offset FROM reading_position WHERE text_id = ?', [
        textId,
      ]),

    save: ({ passageId, offset }) =>
      user.run('REPLACE INTO reading_position VALUES (?, ?, ?, ?)', [
        placeOfPassage(passageId).textId,
        passageId,
        offset,
        new Date().toISOString(),
      ]),
  };
}
