// One pack of pictures for each book of the Ramayana, and their captions in the bundled database.
import path from 'node:path';
import sharp from 'sharp';
import { sectionIdOf } from '../../../services/passageIds.js';
import {
  ILLUSTRATION_SCHEMA,
  illustrationPackId,
  PICTURE_SCHEMA,
} from '../../../storage/schema/pictures.js';
import { CONTENT_DIR } from '../../paths.js';
import { expectCount, readTsv } from '../reading.js';

export const sources = ['illustrations-mackenzie', 'illustrations-paintings'];
export const files = ['ramayana/illustrations.tsv'];

const PHONE_PIXELS = { width: 1080, height: 1600, fit: 'inside', withoutEnlargement: true };

const sizeForPhone = (file) =>
  sharp(file)
    .resize(PHONE_PIXELS)
    .jpeg({ quality: 80, mozjpeg: true })
    .toBuffer({ resolveWithObject: true });

const illustrationRow = ({ row, info }) => ({
  id: row.id,
  sarga_id: sectionIdOf('ramayana', Number(row.book), Number(row.sarga)),
  dutt_section_id: sectionIdOf('ramayana', Number(row.book), Number(row.dutt)),
  width: info.width,
  height: info.height,
  caption_en: row.caption_en,
  caption_ru: row.caption_ru,
  credit_en: row.credit_en,
  credit_ru: row.credit_ru,
});

export async function run({ source, tables, writePack }) {
  const rows = readTsv(path.join(CONTENT_DIR, files[0]));
  expectCount('illustrations', rows.length, 17);
  const pictures = await Promise.all(
    rows.map(async (row) => ({ row, ...(await sizeForPhone(source(row.source, row.path))) })),
  );
  tables.create(ILLUSTRATION_SCHEMA);
  tables.insert('illustration', pictures.map(illustrationRow));

  for (const [book, ofBook] of Map.groupBy(pictures, ({ row }) => row.book)) {
    await writePack(illustrationPackId(book), (pack) => {
      pack.create(PICTURE_SCHEMA);
      pack.insert(
        'picture',
        ofBook.map(({ row, data }) => ({ id: row.id, jpeg: data })),
      );
    });
  }
}

export function runStarter({ tables }) {
  tables.create(ILLUSTRATION_SCHEMA);
}
