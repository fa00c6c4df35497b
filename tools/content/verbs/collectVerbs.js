// Files every verb headword under its root, with all that is needed to conjugate it.
import { DERIVATIONS } from '../../../sanskrit/features.js';
import { decompose } from './decompose.js';
import { shareOf } from './namesakes.js';
import { principalParts, tablesByKey } from './principalParts.js';

/** A prefixed verb takes over its root's derived stems only where there is a sign that it has them. */
function derivationsOf({ count, verb }, preverbs) {
  if (preverbs.length === 0) return DERIVATIONS;
  return [
    (count > 0 || verb?.causativeStems?.length > 0) && 'causative',
    verb?.desiderativeStems?.length > 0 && 'desiderative',
  ].filter(Boolean);
}

/** With no tables, a prefixed verb speaks for a root that is not itself a headword. */
const simpleVerbOf = (family, tables) =>
  family.find(({ preverbs, headword }) => preverbs.length === 0 && !headword.homonym) ??
  (tables.size === 0 ? family[0] : null);

const simpleVerbsOf = (family) =>
  family.filter(({ preverbs }) => preverbs.length === 0).map(({ headword }) => headword);

/** What the dictionary says of the simple verb, with the present systems of its namesakes. */
function ownOf(family, tables) {
  const main = simpleVerbOf(family, tables)?.headword.verb;
  const namesakes = simpleVerbsOf(family).filter(({ homonym }) => homonym);
  const all = (field) =>
    [main, ...namesakes.map(({ verb }) => verb)].flatMap((verb) => verb[field] ?? []);
  return main && { ...main, classes: all('classes'), presentStems: all('presentStems') };
}

export function collectVerbs(headwords, tables) {
  const verbs = headwords.filter(({ pos }) => pos === 'verb');
  const rootKeys = new Set(verbs.flatMap(({ key, verb }) => [key, verb?.root]));
  const tabled = tablesByKey(tables, rootKeys);
  const weights = new Map([
    ...[...tabled.keys()].map((key) => [key, 0]),
    ...verbs
      .filter(({ isRoot, homonym }) => isRoot && !homonym)
      .map(({ key, count }) => [key, count ?? 0]),
  ]);

  const decomposed = verbs.flatMap((headword) =>
    decompose(headword, weights).map((parse) => ({ headword, ...parse })),
  );
  const roots = Array.from(
    Map.groupBy(decomposed, ({ root }) => root),
    ([root, family]) => ({
      ...principalParts(root, {
        tabled: tabled.get(root),
        own: ownOf(family, tables),
        verbs: family.map(({ headword }) => headword.verb).filter(Boolean),
        isAttested: family.some(({ headword }) => headword.count > 0),
      }),
      verbs: family.map(({ headword, preverbs, traits }) => ({
        headwordId: headword.id,
        preverbs,
        traits,
        derivations: derivationsOf(headword, preverbs),
        share: preverbs.length === 0 ? shareOf(headword, simpleVerbsOf(family)) : {},
      })),
    }),
  );
  return { roots, hasTables: tables.size > 0 };
}
