// The readings of forms: those that the corpus has, and those that the grammar makes.
import { MASKS } from '../../sanskrit/tags.js';
import { createGenerator } from './generated.js';
import { newReading, unpackReadings } from './records.js';

const ATTESTED = `SELECT key, readings FROM attested_form WHERE key IN (SELECT value FROM json_each(?))`;
const MAX_CACHED_FORMS = 5000;

function addGenerated(readings, { headwordId, lemmaCount }, tag) {
  // The corpus and the dictionary may call one word a noun and an adjective.
  const isSame = (known) =>
    known.headwordId === headwordId && ((known.tag ^ tag) & ~MASKS.pos) === 0;
  let reading = readings.find(isSame);
  if (!reading) readings.push((reading = newReading(headwordId, tag)));
  reading.lemmaCount = lemmaCount;
  reading.isRegular = true;
}

const commonestFirst = (a, b) => b.count - a.count || b.lemmaCount - a.lemmaCount;

/** Returns a function from indexed forms to a Map that has each one's readings (records.js). */
export function createReadingFinder(content, stemAutomaton) {
  const generate = createGenerator(content, stemAutomaton);
  let cache = new Map();

  return async (forms) => {
    if (cache.size > MAX_CACHED_FORMS) cache = new Map();
    const known = cache;
    const missing = [...forms].filter((form) => !known.has(form));
    if (missing.length === 0) return known;
    const [rows, generated] = await Promise.all([
      content.all(ATTESTED, [JSON.stringify(missing)]),
      generate(missing),
    ]);
    for (const form of missing) known.set(form, []);
    for (const { key, readings } of rows) known.set(key, unpackReadings(readings));
    for (const match of generated) {
      for (const tag of match.tags) addGenerated(known.get(match.form), match, tag);
    }
    for (const form of missing) known.get(form).sort(commonestFirst);
    return known;
  };
}
