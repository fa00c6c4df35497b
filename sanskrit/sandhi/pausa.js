// The one spelling under which a form is indexed: as it ends before a pause (vāc is vāk, manas is
// manaḥ), and with the class nasal for an anusvāra before a stop. An original r after a or ā stays
// (punar), since it joins otherwise than s does.

const CLASS_NASALS = new Map(
  ['NkKgG', 'YcCjJ', 'RwWqQ', 'ntTdD', 'mpPbB'].flatMap(([nasal, ...stops]) =>
    stops.map((stop) => [stop, nasal]),
  ),
);

// Which stop a palatal or h leaves depends on the word: diś has dik, viś has viṭ.
const FINALS = new Map(
  Object.entries({
    s: 'H',
    r: 'H',
    M: 'm',
    Y: 'N',
    j: 'kw',
    S: 'kw',
    z: 'wH',
    h: 'kwt',
    ...Object.fromEntries(['kKgGc', 'wWqQC', 'tTdD', 'pPbB'].flatMap(toFirst)),
  }),
);

function toFirst([first, ...others]) {
  return others.map((sound) => [sound, first]);
}

/** The nasal of a stop's class, or undefined for any other sound. */
export const classNasalOf = (sound) => CLASS_NASALS.get(sound);

export const withClassNasals = (key) =>
  key.includes('M') || key.includes('~')
    ? key.replace(/[M~]/g, (_, index) => CLASS_NASALS.get(key[index + 1]) ?? 'M')
    : key;

/** The spellings under which a stem or form may be indexed, the likeliest first. */
export function pausaForms(key) {
  const word = withClassNasals(key);
  const finals = FINALS.get(word[word.length - 1]);
  if (!finals || /[aA]r$/.test(word)) return [word];
  return Array.from(finals, (final) => word.slice(0, -1) + final);
}

/** An indexed form as it is shown: punar is punaḥ. */
export const spokenForm = (form) => (form.endsWith('r') ? `${form.slice(0, -1)}H` : form);
