// Works out what a query may mean, before anything is looked up.
import { cleanText, cleanTextToKey, keyToPlain, scriptOf } from '../../sanskrit/normalise.js';
import { keysInAsciiSchemes } from '../../sanskrit/romanisations.js';
import {
  DROPPED_A_RULES,
  HIATUS_RULES,
  ORTHOGRAPHIC_RULES,
  POPULAR_RULES,
} from '../../sanskrit/spellingRules.js';

export const MAX_QUERY_LENGTH = 64;

const editsAllowed = (text) => (text.length < 6 ? 1 : 2);

const EXACT = { isLoose: false, variantRules: ORTHOGRAPHIC_RULES };
const BY_EAR = {
  isLoose: true,
  variantRules: [...POPULAR_RULES, ...ORTHOGRAPHIC_RULES],
  literalRules: HIATUS_RULES,
};

const BY_HINDI_EAR = { ...BY_EAR, variantRules: [...BY_EAR.variantRules, ...DROPPED_A_RULES] };

// The likeliest plain IAST for a popular spelling, so that a typo in one is still a close match.
const RESPELLINGS = { sh: 's', chh: 'ch', ch: 'c', aa: 'a', ee: 'i', oo: 'u', ou: 'au', gy: 'jn' };
const respell = (plain) =>
  plain
    .replace(/sh|chh?|aa|ee|oo|ou|^gy/g, (letters) => RESPELLINGS[letters])
    .replace(/(^|[^aeiou])ri(?=[^aeiouy])/g, '$1r');

/** What close matches are measured from: { text, alphabet, maxEdits }. */
function typoTargets({ text: input, script, typed, key, schemeKeys }) {
  const maxEdits = editsAllowed(typed);
  if (script === 'devanagari' || script === 'iast') {
    // Cleaning mends stray Devanagari signs, which may have been the typo.
    const unmended = script === 'devanagari' ? input.replace(/[^\u0900-\u0963]/g, '') : typed;
    return [
      ...[...new Set([typed, unmended])].map((text) => ({
        text,
        alphabet: script,
        maxEdits: editsAllowed(text),
      })),
      { text: key, alphabet: 'sounds', maxEdits },
    ];
  }
  const text = script === 'plain' ? typed : keyToPlain(key);
  const targets = [{ text, alphabet: 'plain', maxEdits }];
  // A respelling is itself a guess, so it is allowed only one edit more.
  const respelt = respell(keyToPlain(key));
  if (respelt !== text)
    targets.push({ text: respelt, alphabet: 'plain', maxEdits: 1, isGuess: true });
  if (schemeKeys.length > 0) targets.push({ text: schemeKeys[0], alphabet: 'sounds', maxEdits });
  return targets;
}

/** A diacritic, an a or a last virāma may have been left out, and a last colon may be only a colon. */
function fallbackReadings(script, text, key) {
  const keys = [];
  if (script !== 'devanagari') keys.push(key);
  else if (key.endsWith('a')) keys.push(key.slice(0, -1));
  if (text.endsWith(':') && key.endsWith('H')) keys.push(key.slice(0, -1));
  const rules = script === 'devanagari' ? EXACT : BY_HINDI_EAR;
  return keys.filter(Boolean).map((other) => ({ ...rules, key: other, isVariant: true }));
}

const truncate = (input) =>
  Array.from(input.trim().slice(0, 2 * MAX_QUERY_LENGTH))
    .slice(0, MAX_QUERY_LENGTH)
    .join('');

/**
 * Null for a query with no letters. A reading is a key with the rules for respelling it; `isVariant`
 * says that even its own spelling is not what was typed. `fallbacks` are for when nothing is found.
 */
export function readQuery(input) {
  const text = truncate(input);
  const clean = cleanText(text);
  if (!clean) return null;
  const script = scriptOf(clean);
  const key = cleanTextToKey(clean).replace(/ /g, '');
  if (!key) return null;
  const typed = clean.replace(/[ -]/g, '');
  const schemeKeys = keysInAsciiSchemes(text.replace(/^[√\s]+|[\s-]+|[.,;!?]+$/g, ''));

  const isExact = script === 'devanagari' || script === 'iast';
  const isVariant = script === 'cyrillic' || schemeKeys.length > 0 || /[fqwxz]/.test(typed);
  const readings = [
    ...schemeKeys.map((schemeKey) => ({ ...EXACT, key: schemeKey, isVariant: false })),
    { ...(isExact ? EXACT : BY_EAR), key, isVariant },
  ];

  return {
    text,
    script,
    readings,
    fallbacks: fallbackReadings(script, text, key),
    typoTargets: typoTargets({ text, script, typed, key, schemeKeys }),
    wantsRoot: text.includes('√'),
    isPhrase: clean.includes(' ') && !(schemeKeys.length > 0 && !/\s/.test(text)),
  };
}
