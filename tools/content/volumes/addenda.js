// Böhtlingk-Roth's addenda repeat a headword to add to its article, or correct it.
import { unique } from '../unique.js';
import { packSense } from './entryWriter.js';

const HEADING = packSense([{ type: 'strong', text: 'Nachtrag' }]);

// A page is "volume-column". Volumes 5 and 7 end in addenda.
export const isAddendaPage = (page) => (page >= '5-0941' && page < '6') || page >= '7-1685';

/** Appends an addendum's senses and nested words to the record that it amends. */
export function amend(record, addendum) {
  const offset = record.senses.push(HEADING);
  record.senses.push(...addendum.senses);
  for (const { from, to, ...word } of addendum.nested) {
    record.nested.push({ ...word, from: from + offset, to: to + offset, heading: HEADING });
  }
  if (record.classes[0] !== 'verb') {
    record.classes = unique([...record.classes, ...addendum.classes]).filter(
      (each) => each !== 'verb',
    );
  }
}
