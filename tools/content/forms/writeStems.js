// Stores the stems as an automaton that leads to shared recipes (services/forms/stemRecords.js).
import { packEndingSet, packRecipe } from '../../../services/forms/stemRecords.js';
import { STEM_SCHEMA } from '../../../storage/schema/forms.js';
import { createAutomatonBuilder } from './automatonBuilder.js';
import { writeModel } from './writeModel.js';

/** A Map from a headword's id to its key and its place among those of that key and part of speech. */
function namesOf(headwords) {
  const homonyms = Map.groupBy(
    headwords.toSorted((a, b) => a.id - b.id),
    ({ key, pos }) => `${key} ${pos}`,
  );
  return new Map(
    homonyms
      .values()
      .flatMap((words) => words.map(({ id, key }, homonym) => [id, { key, homonym }])),
  );
}

function entryOf({ key: stem, tag, endingSet }, { key, homonym }) {
  let shared = 0;
  while (shared < stem.length && stem[shared] === key[shared]) shared++;
  return { dropped: stem.length - shared, added: key.slice(shared), homonym, tag, endingSet };
}

export function writeStems(tables, { stems, endingSets }, headwords) {
  const names = namesOf(headwords);
  const builder = createAutomatonBuilder();
  const recipeIds = new Map();
  const entries = Array.from(
    Map.groupBy(stems, ({ key }) => key),
    ([key, group]) => {
      const recipe = packRecipe(group.map((stem) => entryOf(stem, names.get(stem.headwordId))));
      if (!recipeIds.has(recipe)) recipeIds.set(recipe, recipeIds.size + 1);
      return { key, node: builder.leaf(recipeIds.get(recipe)) };
    },
  );
  const usedSets = [...new Set(stems.map(({ endingSet }) => endingSet))].sort((a, b) => a - b);

  tables.create(STEM_SCHEMA);
  writeModel(tables, { stems: builder.toEdges(builder.fromEntries(entries)) });
  tables.insert(
    'stem_recipe',
    Array.from(recipeIds, ([recipe, id]) => ({ id, entries: recipe })),
  );
  tables.insert(
    'ending_set',
    usedSets.map((id) => ({ id, endings: packEndingSet(endingSets[id]) })),
  );
}
