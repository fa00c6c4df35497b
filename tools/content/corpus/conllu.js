// Reads the Digital Corpus of Sanskrit, one CoNLL-U file a chapter. Text stays in the corpus's IAST.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const chapterFiles = (corpusFolder) =>
  globSync('files/*/*.conllu', { cwd: corpusFolder })
    .sort()
    .map((file) => path.join(corpusFolder, file));

const header = (content, name) => content.match(new RegExp(`^## ${name}: (.*)`, 'm'))[1].trim();

function annotation(misc, name) {
  const start = misc.indexOf(`${name}=`);
  if (start < 0) return '';
  const end = misc.indexOf('|', start);
  const value = misc.slice(start + name.length + 1, end < 0 ? undefined : end);
  return value === '_' ? '' : value;
}

function* readSentences(content) {
  let sentence = null;
  let [groupFirst, groupLast] = [0, 0];
  for (const line of content.split(/\r?\n/)) {
    if (line.startsWith('# text = ')) {
      if (sentence) yield sentence;
      sentence = { text: line.slice('# text = '.length).trim(), words: [] };
      [groupFirst, groupLast] = [0, 0];
    }
    if (!sentence || line === '' || line[0] === '#') continue;
    const [id, , lemma, upos, , features, , , , misc = ''] = line.split('\t');
    if (id.includes('-')) [groupFirst, groupLast] = id.split('-').map(Number);
    else if (upos !== undefined) {
      sentence.words.push({
        form: annotation(misc, 'Unsandhied'),
        lemma,
        lemmaId: Number(annotation(misc, 'LemmaId')),
        upos,
        features: features === '_' ? '' : features,
        startsToken: Number(id) <= groupFirst || Number(id) > groupLast,
      });
    }
  }
  if (sentence) yield sentence;
}

/** A chapter; its sentences are parsed as they are iterated. */
export function readChapter(file) {
  const content = readFileSync(file, 'utf8');
  return {
    id: Number(header(content, 'chapter_id')),
    title: header(content, 'chapter'),
    text: header(content, 'text'),
    sentences: readSentences(content),
  };
}

/** 'Case=Nom|Number=Sing' as { Case: 'Nom', Number: 'Sing' }. */
export const parseFeatures = (features) =>
  Object.fromEntries(features ? features.split('|').map((pair) => pair.split('=')) : []);
