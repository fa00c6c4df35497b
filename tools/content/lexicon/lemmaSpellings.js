// The keys under which a dictionary may file a corpus lemma, the likeliest first.

/** One spelling for words that differ only in a nasal, a doubled consonant or a visarga. */
export const looseSpelling = (key) =>
  key
    .replace(/[NYRnm](?=[kKgGcCjJwWqQtTdDpPbB])|m(?=[nmyrlvSzsh])|n(?=[nSs])/g, 'M')
    .replace(/cC/g, 'C')
    .replace(/tt(?=[rv])/g, 't')
    .replace(/r(.)\1/g, 'r$1')
    .replace(/[Szs](?=[SzskKpP])/g, 'H')
    .replace(/b/g, 'v');

/** Looser still: one spelling for the variants that scribes and editions make of a long noun. */
export const variantSpelling = (key) =>
  looseSpelling(key.replace(/R/g, 'n').replace(/[Sz]/g, 's'))
    .replace(/[IU]/g, (vowel) => vowel.toLowerCase())
    .replace(/ri/g, 'f')
    .replace(/(?<=as)O$/, '')
    .replace(/O$/, 'a');

const NOMINAL_RULES = [
  [/ant$/, 'at'],
  [/aYc$/, 'ac'],
  [/AYc$/, 'Ac'],
  [/ac$/, 'aYc'],
  [/Ms$/, 's'],
  [/d$/, 't'],
  [/t$/, 'd'],
  [/H$/, 's'],
  [/H$/, 'r'],
  [/M$/, 'm'],
  [/daSan$/, 'daSa'],
];

// A feminine or an adverb that has no entry is counted under the stem that it is a form of.
const FEMININE_RULES = [
  [/ikA$/, 'aka'],
  [/trI$/, 'tf'],
  [/i[nR]I$/, 'in'],
  [/([vm]at|as)I$/, '$1'],
  [/[AI]$/, 'a'],
];
// So is a form that ends a compound (-ābha for ābhā, -ādika for ādi), or a degree of comparison.
const ADJECTIVE_RULES = [
  [/a$/, 'A'],
  [/(?<=[iIuUfA])ka$/, ''],
  [/ta[rm]a$/, ''],
];
const ADVERB_RULES = [
  [/(?:am|At|e[nR]a|e|Aya|Es|EH|atas|aSas)$/, 'a'],
  [/(?:Am|ayA)$/, 'A'],
  [/m$/, ''],
  [/A$/, 'a'],
  [/(?:ta[sH]|Sa[sH]|vat|ci[td]|cana)$/, ''],
];

const IRREGULAR_CAUSATIVES = [
  [/GAt$/, 'han'],
  [/rop$/, 'ruh'],
  [/jAp$/, 'ji'],
  [/yAp$/, 'I'],
  [/pUr$/, 'pF'],
  [/dUz$/, 'duz'],
  [/BIz$/, 'BI'],
  [/prIR$/, 'prI'],
  [/arp$/, 'f'],
  [/kalp$/, 'kxp'],
  [/laMB$|lamB$/, 'laB'],
];
const FINAL = '(?=[^aAiIuUfFeEoO]*$)';
const STRENGTHENED = [
  ['[aA]p$', ['A', 'E', 'e', 'o']],
  ['[aA]r$', ['f', 'F']],
  ['[aA]v$', ['u', 'U']],
  ['[aA]y$', ['i', 'I', 'A', 'e', 'E']],
  [`A${FINAL}`, ['a']],
  [`[aA]r${FINAL}`, ['f']],
  [`e${FINAL}`, ['i', 'I']],
  [`o${FINAL}`, ['u', 'U']],
].flatMap(([pattern, vowels]) => vowels.map((vowel) => [new RegExp(pattern), vowel]));

const VERB_RULES = [
  [/cC$/, 'C'],
  [/[MNYnm](?=[^aAiIuUfFeEoO]$)/, ''],
  [/f$/, 'F'],
  [/F$/, 'f'],
  [/A$/, 'E'],
  [/A$/, 'e'],
  [/A$/, 'o'],
  [/[eEo]$/, 'A'],
  [/Iv$/, 'iv'],
  [/u$/, 'U'],
  [/U$/, 'u'],
];

const applying = (rules, key) =>
  rules.filter(([pattern]) => pattern.test(key)).map(([pattern, to]) => key.replace(pattern, to));

function verbSpellings(key) {
  const spellings = [key, `${key}a`, ...applying(VERB_RULES, key)];
  if (!key.endsWith('ay')) return spellings;
  const base = key.slice(0, -2);
  return [
    ...spellings,
    ...applying(IRREGULAR_CAUSATIVES, base),
    base,
    ...applying(STRENGTHENED, base),
  ];
}

export function lemmaSpellings({ key, pos }) {
  if (pos === 'verb') return verbSpellings(key);
  const baseRules = { indecl: ADVERB_RULES, adj: ADJECTIVE_RULES }[pos] ?? FEMININE_RULES;
  return [key, ...applying(NOMINAL_RULES, key), ...applying(baseRules, key)];
}
