// The inverse of declension: every stem and cell that would give a form, found through a trie of
// endings. It knows no dictionary, so 'devAH' yields deva, devA and devas alike.
import { joinWithRetroflexion, retroflexesN } from '../internalSandhi.js';
import { CELL_FEATURES, tailOf } from './paradigm.js';

const newNode = () => ({ next: new Map(), rewrites: [] });

function nodeFor(root, ending) {
  let node = root;
  for (let index = ending.length - 1; index >= 0; index--) {
    if (!node.next.has(ending[index])) node.next.set(ending[index], newNode());
    node = node.next.get(ending[index]);
  }
  return node;
}

/** An ending's spellings, each with whether it needs a stem that causes ṇatva (null: either). */
function spellingsOf(ending) {
  if (!ending.includes('n')) return [[ending, null]];
  const plain = joinWithRetroflexion('', ending);
  const retroflex = joinWithRetroflexion('r', ending).slice(1);
  if (plain === retroflex) return [[plain, null]];
  return [
    [plain, false],
    [retroflex, true],
  ];
}

function addTail(root, paradigm, tail) {
  tail.cells.forEach((endings, cell) => {
    for (const { text, endsInR } of endings) {
      for (const [spelling, isRetroflex] of spellingsOf(text)) {
        const { rewrites } = nodeFor(root, spelling);
        let rewrite = rewrites.at(-1);
        if (
          rewrite?.tail !== tail ||
          rewrite.isRetroflex !== isRetroflex ||
          rewrite.endsInR !== endsInR
        ) {
          rewrite = { paradigm, tail, isRetroflex, endsInR, cells: [] };
          rewrites.push(rewrite);
        }
        rewrite.cells.push(CELL_FEATURES[paradigm.gender][cell]);
      }
    }
  });
}

export function createIdentifier(paradigms) {
  const root = newNode();
  for (const paradigm of paradigms) {
    for (const tail of paradigm.tails) addTail(root, paradigm, tail);
  }

  return function identify(form) {
    const found = [];
    let node = root;
    for (let start = form.length - 1; start >= 0; start--) {
      node = node.next.get(form[start]);
      if (!node) break;
      const head = form.slice(0, start);
      for (const { paradigm, tail, isRetroflex, endsInR, cells } of node.rewrites) {
        if (isRetroflex !== null && isRetroflex !== retroflexesN(head)) continue;
        const stem = head + tail.tail;
        if (tail !== paradigm.tails[0] && tail !== tailOf(stem, paradigm)) continue;
        found.push({ stem, paradigm: paradigm.id, cells, endsInR });
      }
    }
    return found;
  };
}
