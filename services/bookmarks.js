import { IDS_OF_A_TEXT } from './passageIds.js';

export const MAX_LABEL_LENGTH = 60;

const tidied = (label) => label.normalize().replace(/\s+/g, ' ').trim();

/** The length of a label as it would be stored, in characters. */
export const labelLength = (label) => [...tidied(label)].length;

export const isValidLabel = (label) =>
  labelLength(label) > 0 && labelLength(label) <= MAX_LABEL_LENGTH;

/** A section's title and a passage's number. A long title gives way to the number. */
export function defaultLabel(title, reference) {
  const room = MAX_LABEL_LENGTH - `, ${reference}`.length;
  return `${title.length > room ? `${title.slice(0, room - 1).trimEnd()}…` : title}, ${reference}`;
}

function stored(label) {
  if (!isValidLabel(label)) throw new Error(`A label has 1 to ${MAX_LABEL_LENGTH} characters.`);
  return tidied(label);
}

export function createBookmarks({ user, newId }) {
  return {
    /** By text, and in each the newest first. */
    list: (limit = -1) =>
      user.all(
        `SELECT id, passage_id AS passageId, label, created_at AS createdAt
         FROM bookmark ORDER BY passage_id / ${IDS_OF_A_TEXT}, rowid DESC LIMIT ?`,
        [limit],
      ),

    add: async (passageId, label) =>
      user.run('INSERT INTO bookmark VALUES (?, ?, ?, ?)', [
        newId(),
        passageId,
        stored(label),
        new Date().toISOString(),
      ]),

    rename: async (id, label) =>
      user.run('UPDATE bookmark SET label = ? WHERE id = ?', [stored(label), id]),

    remove: (id) => user.run('DELETE FROM bookmark WHERE id = ?', [id]),
  };
}
