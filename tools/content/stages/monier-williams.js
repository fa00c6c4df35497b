// Monier-Williams as a list of records in the book's order (see monierWilliams/readPage.js).
import { readFileSync } from 'node:fs';
import { excerptsFrom } from '../monierWilliams/excerpts.js';
import { readPage } from '../monierWilliams/readPage.js';
import { expectCount } from '../reading.js';

export const sources = ['monier-williams'];
export const files = ['lexicon/excerpts.tsv'];

const PAGES = 317;

export function run({ source }) {
  const records = Array.from({ length: PAGES }, (_, index) =>
    readPage(readFileSync(source('monier-williams', `MT/data/en/MW/${index + 1}.html`), 'utf8')),
  ).flat();
  const paragraphs = records.flatMap((record) => record.paragraphs);
  expectCount('Monier-Williams paragraphs', paragraphs.length, 286762);
  return { records: [...records, ...excerptsFrom(records)] };
}
