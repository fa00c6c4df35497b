// Other ways to spell the same word, as rules over keys: [what was typed, what it may stand for].
// A function gives the alternatives from the match.

/** Spellings that the manuscripts, editions and dictionaries themselves vary between. */
export const ORTHOGRAPHIC_RULES = [
  // Anusvāra and the nasal of the next stop's class.
  [/[MNYnm~](?=[kKgG])/g, ['M', 'N']],
  [/[MYnm~](?=[cCjJ])/g, ['M', 'Y']],
  [/[MRn~](?=[wWqQ])/g, ['M', 'R']],
  [/[Mn~](?=[tTdDn])/g, ['M', 'n']],
  [/m(?=[tTdDn])/g, ['M']],
  [/[Mm~](?=[pPbBm]|$)/g, ['M', 'm']],
  [/[Mm~](?=[yrlv])/g, ['M', 'm']],
  [/[nm~](?=[Szsh])/g, ['M']],
  // Doubling after r and before a semivowel, and of ch.
  [/r([kgcjRtdnpbmylv])\1/g, ([, sound]) => [`r${sound}`]],
  [/r(kK|gG|cC|jJ|tT|dD|pP|bB)/g, ([, sounds]) => [`r${sounds[1]}`]],
  [/r([kgcjRtdnpbmylv])/g, ([, sound]) => [`r${sound}${sound}`]],
  [/r([TD])/g, ([, sound]) => [`r${sound.toLowerCase()}${sound}`]],
  [/tt(?=[rv])/g, ['t']],
  [/t(?=[rv])/g, ['tt']],
  [/cC/g, ['C']],
  [/C/g, ['cC']],
  // The strong stems that other dictionaries list.
  [/ant$/g, ['at']],
  [/[aA][Mmn]s$/g, ['as']],
  [/tar$/g, ['tf']],
  // Vedic ḻ, which ISO 15919 writes as IAST writes the vowel ḷ.
  [/[Lx]/g, ['q', 'L']],
  [/'/g, ['a', '']],
];

/** Spelling by ear, in Latin letters or in Russian. */
export const POPULAR_RULES = [
  [/shh?|S/g, ['S', 'z']],
  [/r[iu]|ree/g, ['f', 'F']],
  [/rri/g, ['f']],
  [/li(?=p)/g, ['x']],
  [/C/g, ['c']],
  [/c?Ch|CCh?|cc/g, ['C', 'cC']],
  [/CC/g, ['cc']],
  [/aa/g, ['A']],
  [/ee|ii/g, ['I']],
  [/oo|uu/g, ['U']],
  [/ou/g, ['O']],
  [/ei/g, ['E']],
  [/^O(?=m)/g, ['o']],
  [/gy|gny?|dny|jny/g, ['jY']],
  [/ny/g, ['Y', 'Mny']],
  [/n(?=[vyrl])/g, ['M']],
  [/i(?=[aA])/g, ['y', 'iy']],
  [/T/g, ['t']],
  [/dd(?!D)/g, ['dD']],
];

/** The short a that Hindi drops inside a word: "bhagwan", "devnagari". */
export const DROPPED_A_RULES = [
  [/(?<=[aeiouEO])[^aeiouEO](?=[^aeiouEOh]h?[aeiouEO])/g, ([sound]) => [`${sound}a`]],
];

/** Letters that read as one sound, where the word has two. */
export const HIATUS_RULES = [
  [/E/g, ['ai']],
  [/O/g, ['au']],
  [/[GDB]/g, ([sound]) => [`${sound.toLowerCase()}h`]],
];

/** How the end of an inflected word changes in running text. */
export const FINAL_SOUND_RULES = [
  [/[sS]$/g, ['H']],
  [/([iIuUeEoO])r$/g, ([, vowel]) => [`${vowel}H`]],
  [/o$/g, ['aH']],
  [/d$/g, ['t']],
  [/g$/g, ['k']],
];

const unmarked = (groups) => new Map(groups.split(' ').map((sounds) => [sounds[0], sounds]));

/** The sounds that a letter may be when it is typed with no diacritic. */
export const UNMARKED_SOUNDS = unmarked('aA iI uU rfF lxXL mM~ hH nNYR tw TW dq DQ sSz');

/** The sounds whose spelling a last Latin letter may only have begun: d of dh, a of ai. */
export const BEGUN_SOUNDS = unmarked('aEO kK gG cC jJ wW qQ tT dD pP bB');
