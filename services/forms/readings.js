// The readings of forms: those that the corpus has, and those that a stem and an ending make.
import { MASKS } from '../../sanskrit/tags.js';
import { LONGEST_ENDING, newReading, unpackReadings, unpackStemEntries } from './records.js';
import { createTableCache } from './tableCache.js';

const shortestStem = (form) => Math.max(0, form.length - LONGEST_ENDING);

// The corpus and the dictionary may call one word a noun and an adjective.
const isSameReading = (reading, headwordId, tag) =>
  reading.headwordId === headwordId && ((reading.tag ^ tag) & ~MASKS.pos) === 0;

function addGenerated(readings, { headwordId, tag, lemmaCount }, endingTag) {
  const wholeTag = tag | endingTag;
  let reading = readings.find((known) => isSameReading(known, headwordId, wholeTag));
  if (!reading) readings.push((reading = newReading(headwordId, wholeTag)));
  reading.lemmaCount = lemmaCount;
  reading.isRegular = true;
}

/** Adds what the grammar makes of a form, given Maps of stems' entries and of sets of endings. */
export function addGeneratedReadings(readings, form, stems, endingSets) {
  for (let end = shortestStem(form); end <= form.length; end++) {
    const entries = stems.get(form.slice(0, end));
    if (!entries) continue;
    const ending = form.slice(end);
    for (const entry of entries) {
      const tags = endingSets.get(entry.endingSet).get(ending);
      if (tags) for (const tag of tags) addGenerated(readings, entry, tag);
    }
  }
  return readings;
}

const commonestFirst = (a, b) => b.count - a.count || b.lemmaCount - a.lemmaCount;

/** Returns a function from indexed forms to a Map of each one's readings (records.js). */
export function createReadingFinder(content) {
  const cacheOf = (table, key, column, unpack) =>
    createTableCache(content, { table, key, column, unpack });
  const readAttested = cacheOf('attested_form', 'key', 'readings', unpackReadings);
  const readStems = cacheOf('stem', 'key', 'entries', unpackStemEntries);
  const readEndingSets = cacheOf(
    'ending_set',
    'id',
    'endings',
    (json) => new Map(JSON.parse(json)),
  );

  return async (forms) => {
    const stemKeys = new Set();
    for (const form of forms) {
      for (let end = shortestStem(form); end <= form.length; end++)
        stemKeys.add(form.slice(0, end));
    }
    const [attested, stems] = await Promise.all([readAttested(forms), readStems(stemKeys)]);
    const setIds = new Set();
    for (const key of stemKeys) stems.get(key)?.forEach(({ endingSet }) => setIds.add(endingSet));
    const endingSets = await readEndingSets(setIds);

    const found = new Map();
    for (const form of forms) {
      const readings = attested.get(form)?.slice() ?? [];
      addGeneratedReadings(readings, form, stems, endingSets);
      found.set(form, readings.sort(commonestFirst));
    }
    return found;
  };
}
