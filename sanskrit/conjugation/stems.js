// A root's stronger grades, and the stems that are regularly made from them.

const GUNA = { i: 'e', I: 'e', u: 'o', U: 'o', f: 'ar', F: 'ar', x: 'al' };
const CAUSATIVE_FINALS = { i: 'Ay', I: 'Ay', u: 'Av', U: 'Av', f: 'Ar', F: 'Ar' };

/** Strengthens a final vowel, or a short one before a single consonant: ne, bodh, but jīv. */
export const guna = (root) =>
  root.replace(/[iIuUfF]$|[iufx](?=[^aAiIuUfeEoO]$)/, (vowel) => GUNA[vowel]);

const BEFORE_VOWEL = { e: 'ay', E: 'Ay', o: 'av', O: 'Av' };

/** Makes a stem's final diphthong ready for a vowel: ne, nay. */
export const beforeVowel = (stem) => stem.replace(/[eEoO]$/, (vowel) => BEFORE_VOWEL[vowel]);

/** kāraya, sthāpaya, bodhaya, pātaya. */
export function causativeStem(root) {
  if (/[AeEo]$/.test(root)) return `${root.slice(0, -1)}Apaya`;
  if (root.at(-1) in CAUSATIVE_FINALS)
    return `${root.slice(0, -1)}${CAUSATIVE_FINALS[root.at(-1)]}aya`;
  // Roots in am keep their short vowel: gamaya, damaya.
  return `${guna(root.replace(/a(?=[^aAiIuUfeEoOm]$)/, 'A'))}aya`;
}

/** The present stem of a root of class 1, 4, 6 or 10 that has no irregularity; else null. */
export function thematicStem(root, verbClass) {
  if (verbClass === 1) return `${beforeVowel(guna(root)).replace(/[aA]$/, '')}a`;
  if (/[aAiIuUfFeEoO]$/.test(root)) return null;
  if (verbClass === 4) return `${root}ya`;
  if (verbClass === 6) return `${root}a`;
  return verbClass === 10 ? `${guna(root)}aya` : null;
}

const REDUPLICATED = {
  k: 'c',
  K: 'c',
  g: 'j',
  G: 'j',
  h: 'j',
  C: 'c',
  T: 't',
  D: 'd',
  P: 'p',
  B: 'b',
};
const INTENSIVE_VOWELS = { a: 'A', A: 'A', i: 'e', I: 'e', u: 'o', U: 'o', f: 'arI' };
const ONE_SYLLABLE = /^([^aAiIuUfFxeEoO]+)([aAiIuUf])([^aAiIuUfFxeEoO]?)$/;
// These change more: seṣicya, vevidhya, jarīgṛhya, jañjapya, panīpatya, cañcūrya.
const IRREGULAR_INTENSIVE = /^s|^(vyaD|grah|han|jap|jaB|dah|daS|paS|pat|pad|car|Pal)$/;

/** lelihya, pāpacya, jaṅgamya, narīnṛtya (7.4.82–90); null for a root of any other shape. */
export function intensiveStem(root) {
  const [, start, vowel, end] = ONE_SYLLABLE.exec(root) ?? [];
  if (!start || (!end && 'Af'.includes(vowel)) || IRREGULAR_INTENSIVE.test(root)) return null;
  const syllable = vowel === 'a' && /[nRm]/.test(end) ? 'aM' : INTENSIVE_VOWELS[vowel];
  const body = end ? root : start + vowel.toUpperCase();
  return `${REDUPLICATED[root[0]] ?? root[0]}${syllable}${body.replace(/^C/, 'cC')}ya`;
}
