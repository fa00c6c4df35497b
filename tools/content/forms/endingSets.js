// Factors lists of forms into stems and sets of endings, so that words that inflect alike share a set.

// Forms that differ in more than this have different stems.
const LONGEST_ENDING = 9;

function sharedLength(forms) {
  const [[first]] = forms;
  let length = first.length;
  for (const [form] of forms) {
    let index = 0;
    while (index < length && form[index] === first[index]) index++;
    length = index;
  }
  return length;
}

export function createEndingSets() {
  const ids = new Map();
  const sets = [];
  const unions = new Map();

  /** The id of the set that holds these [ending, tag] pairs. */
  function idOf(pairs) {
    const name = pairs.join(' ');
    if (!ids.has(name)) {
      const tagsOf = new Map();
      for (const [ending, tag] of pairs) {
        tagsOf.set(ending, [...new Set([...(tagsOf.get(ending) ?? []), tag])]);
      }
      ids.set(name, sets.push(tagsOf) - 1);
    }
    return ids.get(name);
  }

  /** [form, tag] pairs as [{ stem, endingSet }]: one, unless the endings would be too long. */
  function factor(forms) {
    if (forms.length === 0) return [];
    const length = sharedLength(forms);
    if (forms.some(([form]) => form.length - length > LONGEST_ENDING)) {
      return [...Map.groupBy(forms, ([form]) => form[length]).values()].flatMap(factor);
    }
    const endingSet = idOf(forms.map(([form, tag]) => [form.slice(length), tag]));
    return [{ stem: forms[0][0].slice(0, length), endingSet }];
  }

  function union(first, second) {
    const name = `${first} ${second}`;
    if (!unions.has(name)) {
      const pairs = [...sets[first], ...sets[second]].flatMap(([ending, tags]) =>
        tags.map((tag) => [ending, tag]),
      );
      unions.set(name, idOf(pairs));
    }
    return unions.get(name);
  }

  return { sets, factor, union };
}
