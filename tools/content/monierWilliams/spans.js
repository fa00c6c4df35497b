// Writes a line of an article as spans of the shared format.
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { createNameSplitter } from '../articles/abbreviations.js';
import { CITATION } from './paragraph.js';
import { resolveReference } from './references.js';

const FOREIGN_WORD = String.raw`(?<=(?:\b(?:Lat|Goth|Germ|Eng|Lith?|Slav|Zd|Hib|Sax|Russ|Pruss|Lett|Armen|Icel)\.|\) ,) )\((?<foreign>[^ ().]+)\)`;
const PIECE = new RegExp(
  String.raw`⟦(?<sanskrit>[^⟧]*)⟧|\{(?<label>[^}]*)\}|${FOREIGN_WORD}|(?<citation>${CITATION.source})`,
  'gu',
);
const LEADS_TO_LINK = /(?:\b(?:[Ss]ee|under|for|of|written|to)|cf\.|fr\.|=|√)(?: ?\d\.?)? ?$/;
const CONTINUES_LIST = /^ ?(?:,|and|or|&)?(?: \d\.)? ?$/;
const AFTER_ROOT_SIGN = /√(?: ?(\d)\.?)? ?$/;
const GRAMMAR = new Set(
  'm. f. n. mf. mn. fn. nf. nm. mfn. ind. sg. du. pl. cl. P. Ā. Nom. Caus. Desid. Intens. Pass.'.split(
    ' ',
  ),
);

/**
 * `names` are the abbreviations that can be explained; `isHeadword` tells which keys can be linked,
 * and `isSetApart(key, number)` whether the verb of that number has a headword of its own.
 */
export function createLineWriter({ names, isHeadword, isSetApart = () => false }) {
  const splitNames = createNameSplitter(new Set([...names, ...GRAMMAR]));

  function addProse(writer, prose) {
    for (const { text, isName } of splitNames(prose)) {
      if (!isName) writer.add('text', text);
      else writer.add(GRAMMAR.has(text) ? 'grammar' : 'abbreviation', text);
    }
  }

  return (writer, line, record, ownKey) => {
    let end = 0;
    let previous = null;
    for (const match of line.matchAll(PIECE)) {
      const { sanskrit, label, foreign, citation } = match.groups;
      const before = line.slice(end, match.index);
      end = match.index + match[0].length;
      const cited = citation?.slice('Lit.'.length).trim().replace(/ ?, ?/g, ', ');
      addProse(writer, cited && previous === 'citation' && !before.trim() ? '; ' : before);
      let type = 'text';
      if (sanskrit !== undefined) {
        const isReference =
          LEADS_TO_LINK.test(before) ||
          (previous === 'link' && CONTINUES_LIST.test(before)) ||
          /^[ ,(]*q\.v\./.test(line.slice(end, end + 9));
        const isRoot = AFTER_ROOT_SIGN.test(before) || sanskrit.includes('√');
        const key =
          isReference &&
          resolveReference(
            sanskrit,
            record,
            (found) => (isRoot || found !== ownKey) && isHeadword(found),
          );
        type = key && key !== ownKey ? 'link' : 'sanskrit';
        const number = before.match(AFTER_ROOT_SIGN)?.[1];
        const verb = `√${key}${isSetApart(key, number) ? number : ''}`;
        const target = type === 'link' && (isRoot ? verb : key);
        const text = sanskrit.replace(/√ /g, '√');
        writer.add(type, text, target && target !== iastToKey(text) ? target : undefined);
      } else if (label) writer.add('grammar', label);
      else if (foreign) writer.add('emphasis', foreign);
      else if (cited) writer.add((type = 'citation'), cited + (citation.endsWith(' ') ? ' ' : ''));
      // "Lit." before a foreign word is Lithuanian, not the mark of a citation.
      else if (line[end] === '(') addProse(writer, 'Lith. ');
      previous = type;
    }
    addProse(writer, line.slice(end));
    writer.endSense();
  };
}
