// The glossary of names, and their links in the Russian prose.
import path from 'node:path';
import { CONTENT_DIR } from '../../paths.js';
import { readTsv } from '../reading.js';
import { nameForms } from './nameForms.js';

/** { id, russian, iast, description }, with ids in alphabetical order. */
export const readNames = () =>
  readTsv(path.join(CONTENT_DIR, 'ramayana', 'names.tsv'))
    .sort((a, b) => a.russian.localeCompare(b.russian, 'ru'))
    .map((name, index) => ({ id: index + 1, ...name }));

/**
 * Returns a function that cuts a text into spans, each name a link. A form that two names share
 * (Джанаки is Sita, or Janaka's genitive) links to both, first to the one that it spells as listed.
 */
export function createNameLinker(names) {
  const idsOfForm = new Map(names.map(({ russian }) => [russian, new Set()]));
  for (const { id, russian } of names) idsOfForm.get(russian).add(id);
  for (const name of names) {
    for (const form of nameForms(name)) {
      idsOfForm.set(form, (idsOfForm.get(form) ?? new Set()).add(name.id));
    }
  }

  return (text) => {
    const spans = [];
    let end = 0;
    for (const { 0: word, index } of text.matchAll(/\p{L}+/gu)) {
      if (!idsOfForm.has(word)) continue;
      spans.push(text.slice(end, index), { text: word, names: [...idsOfForm.get(word)] });
      end = index + word.length;
    }
    return [...spans, text.slice(end)].filter(Boolean);
  };
}
