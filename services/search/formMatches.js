// The inflected forms that a query spells.
import { keyToPlain } from '../../sanskrit/normalise.js';
import { FINAL_SOUND_RULES } from '../../sanskrit/spellingRules.js';
import { latticeSpells, listSpellings, spellingLattice } from '../../sanskrit/spellings.js';

const MAX_SPELLINGS = 8;

async function formsOfReading(forms, reading) {
  const variantRules = [...reading.variantRules, ...FINAL_SOUND_RULES];
  const lattice = spellingLattice(reading.key, { ...reading, variantRules });
  if (!reading.isLoose) {
    const keys = listSpellings(lattice, MAX_SPELLINGS, (sounds) => sounds);
    const found = await forms.lookup(keys);
    return keys.flatMap((key) => found.get(key) ?? []);
  }
  const spellings = listSpellings(lattice, MAX_SPELLINGS, keyToPlain);
  const found = await forms.lookupPlain(spellings);
  // Plain letters lose what the query did tell, such as "sh" or "aa".
  return spellings
    .flatMap((plain) => found.get(plain) ?? [])
    .filter(({ key }) => latticeSpells(lattice, key));
}

/** One form for each headword, the commonest form first: { headwordId, key, features, count }. */
export async function spelledForms(forms, readings) {
  const found = await Promise.all(readings.map((reading) => formsOfReading(forms, reading)));
  const byHeadword = new Map();
  for (const form of found.flatMap((list) => list.sort((a, b) => b.count - a.count))) {
    if (form.headwordId && !byHeadword.has(form.headwordId)) byHeadword.set(form.headwordId, form);
  }
  return [...byHeadword.values()];
}
