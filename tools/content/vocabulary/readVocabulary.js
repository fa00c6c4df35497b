// Reads the core vocabulary. content/vocabulary/README.md describes its format.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { BASE_DICTIONARY } from '../../../services/dictionaries.js';
import { CONTENT_DIR } from '../../paths.js';
import { headwordId, shownGender } from '../lexicon/identity.js';

const FOLDER = path.join(CONTENT_DIR, 'vocabulary');

const listOf = (field = '-') => (field === '-' ? [] : field.split(' '));

function parseHeader(header) {
  const [name, kind, genderField, frequency, classes, voices, stems, parts] = header.split(' | ');
  const [iast, homonym] = name.split(' ');
  const key = iastToKey(iast);
  const pos = kind === 'root' ? 'verb' : kind;
  const listed = listOf(genderField).map((gender) => gender[0]);
  const usual = listOf(genderField).filter((gender) => gender.endsWith('*'));
  const genders = [...new Set([...usual.map((gender) => gender[0]), ...listed])];
  const headword = {
    id: headwordId({ key, pos, genders: listed, homonym }),
    key,
    pos,
    gender: shownGender({ pos, genders }),
    genders,
    isRoot: kind === 'root',
    frequency: Number(frequency),
    dictionaries: BASE_DICTIONARY.bit,
  };
  if (pos !== 'verb') return classes ? { ...headword, feminine: iastToKey(classes) } : headword;
  const preverbs = listOf(parts).map(iastToKey);
  const root = preverbs.pop() ?? key;
  const presentStems = listOf(stems).map(iastToKey);
  const verb = {
    classes: listOf(classes).map(Number),
    voices: listOf(voices),
    preverbs,
    root,
    presentStems,
  };
  return { ...headword, verb, ...(homonym && { homonym }) };
}

/** Blocks as { header, headword, en, ru, senses, isAbridged }. */
export function parseVocabulary(text, fileName) {
  const blocks = [];
  text
    .normalize('NFC')
    .split('\n')
    .forEach((raw, index) => {
      const line = raw.trim();
      const block = blocks.at(-1);
      if (line.startsWith('# ')) {
        const header = line.slice(2);
        blocks.push({ header, headword: parseHeader(header), senses: [], isAbridged: false });
      } else if (block && /^(?:en|ru): /.test(line)) block[line.slice(0, 2)] = line.slice(4).trim();
      else if (block && line.startsWith('- ')) block.senses.push(line.slice(2).trim());
      else if (block && line === 'abridged') block.isAbridged = true;
      else if (line)
        throw new Error(`${fileName}, line ${index + 1}, is not part of a block: ${line}`);
    });
  const incomplete = blocks.find(({ en, ru, senses }) => !en || !ru || senses.length === 0);
  if (incomplete) throw new Error(`${fileName}: "${incomplete.header}" lacks a gloss or senses.`);
  return blocks;
}

/** All blocks, the commonest word first. */
export const readVocabulary = () =>
  readdirSync(FOLDER)
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .flatMap((name) => parseVocabulary(readFileSync(path.join(FOLDER, name), 'utf8'), name));
