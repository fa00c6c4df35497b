// The inflected forms that a query spells.
import { keyToPlain } from '../../sanskrit/normalise.js';
import { FINAL_SOUND_RULES } from '../../sanskrit/spellingRules.js';
import { listSpellings, spellingLattice, spellingOf } from '../../sanskrit/spellings.js';

const MAX_SPELLINGS = 8;

async function formsOfReading(forms, reading) {
  const variantRules = [...reading.variantRules, ...FINAL_SOUND_RULES];
  const lattice = spellingLattice(reading.key, { ...reading, variantRules });
  const found = await (reading.isLoose
    ? forms.lookupPlain(listSpellings(lattice, MAX_SPELLINGS, keyToPlain))
    : forms.lookup(listSpellings(lattice, MAX_SPELLINGS, (sounds) => sounds)));
  // The form index is more lenient than the query: plain letters lose its "sh" or "aa".
  return [...found.values()]
    .flat()
    .map((form) => ({ ...form, spelling: spellingOf(lattice, form.key) }))
    .filter(({ headwordId, spelling }) => headwordId && spelling)
    .sort((a, b) => b.count - a.count)
    .map(({ spelling, ...form }) => ({
      ...form,
      isVariant: reading.isVariant || spelling === 'variant',
    }));
}

/** For each headword its commonest form, in that order: { headwordId, key, features, isVariant }. */
export async function spelledForms(forms, readings) {
  const found = await Promise.all(readings.map((reading) => formsOfReading(forms, reading)));
  const byHeadword = new Map();
  for (const form of found.flat()) {
    if (!byHeadword.has(form.headwordId)) byHeadword.set(form.headwordId, form);
  }
  return [...byHeadword.values()];
}
