/** The five dictionaries, in display order. A headword lists those that hold it as a bit mask. */
export const DICTIONARIES = [
  { id: 'mw', title: 'Monier-Williams', badge: 'MW', language: 'en' },
  { id: 'apte', title: 'Apte', badge: 'AP', language: 'en' },
  { id: 'macdonell', title: 'Macdonell', badge: 'MD', language: 'en' },
  { id: 'pwg', title: 'Böhtlingk-Roth', badge: 'BR', language: 'de' },
  { id: 'fris', title: 'Friš', badge: 'FR', language: 'ru' },
].map((dictionary, index) => ({ ...dictionary, bit: 1 << index, isBase: index === 0 }));

export const BASE_DICTIONARY = DICTIONARIES[0];

export const dictionaryById = (id) => DICTIONARIES.find((dictionary) => dictionary.id === id);

export const dictionaryIdsIn = (mask) =>
  DICTIONARIES.filter(({ bit }) => mask & bit).map(({ id }) => id);

export const dictionaryMaskOf = (ids) => ids.reduce((mask, id) => mask | dictionaryById(id).bit, 0);
