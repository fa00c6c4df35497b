// What the grammar makes of a form: each stem that opens it and takes the rest as an ending.
import { ROOT, step, summaryAt } from '../../sanskrit/splitter/automaton.js';
import { unpackTag } from '../../sanskrit/tags.js';
import { lemmaCountOf, tagsOfEnding, unpackRecipe } from './stemRecords.js';
import { createTableCache } from '../tableCache.js';

const KEYS = '(SELECT value FROM json_each(?))';
const RECIPES = `SELECT id AS key, entries FROM stem_recipe WHERE id IN ${KEYS}`;
const ENDING_SETS = `SELECT id AS key, endings FROM ending_set WHERE id IN ${KEYS}`;
const HEADWORDS = `SELECT key, id, pos, count, frequency FROM headword WHERE key IN ${KEYS} ORDER BY id`;

function stemsIn(automaton, forms) {
  const stems = [];
  for (const form of forms) {
    for (
      let length = 0, node = ROOT;
      node;
      node = step(automaton, node, form.charCodeAt(length++))
    ) {
      const recipe = summaryAt(automaton, node);
      if (recipe) stems.push({ form, length, recipe });
      if (length === form.length) break;
    }
  }
  return stems;
}

/** Returns a function from forms to a list of { form, headwordId, lemmaCount, tags }. */
export function createGenerator(content, stemAutomaton) {
  const readRecipes = createTableCache(content, RECIPES, ({ entries }) => unpackRecipe(entries));
  const readEndingSets = createTableCache(content, ENDING_SETS, ({ endings }) => endings);
  const readHeadwords = createTableCache(content, HEADWORDS, (row, rows) => [...(rows ?? []), row]);

  return async (forms) => {
    const stems = stemsIn(await stemAutomaton(), forms);
    const recipeIds = new Set(stems.map(({ recipe }) => recipe));
    const recipes = await readRecipes(recipeIds);
    const setIds = new Set();
    for (const id of recipeIds) for (const { endingSet } of recipes.get(id)) setIds.add(endingSet);
    const endingSets = await readEndingSets(setIds);

    const matches = [];
    for (const { form, length, recipe } of stems) {
      const ending = form.slice(length);
      for (const entry of recipes.get(recipe)) {
        const tags = tagsOfEnding(endingSets.get(entry.endingSet), ending);
        if (!tags) continue;
        matches.push({
          form,
          entry,
          tags,
          key: form.slice(0, length - entry.dropped) + entry.added,
        });
      }
    }

    const headwords = await readHeadwords(new Set(matches.map(({ key }) => key)));
    return matches.map(({ form, entry, tags, key }) => {
      const { pos } = unpackTag(entry.tag);
      const headword = headwords.get(key).filter((row) => row.pos === pos)[entry.homonym];
      const lemmaCount = lemmaCountOf(headword);
      return {
        form,
        headwordId: headword.id,
        lemmaCount,
        tags: tags.map((tag) => tag | entry.tag),
      };
    });
  };
}
