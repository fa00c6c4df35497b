// What a stage leaves in its folder: its result, its tables of the bundled database, and its packs.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

const resultFile = (folder) => path.join(folder, 'result.v8');

export const tablesFile = (folder) => path.join(folder, 'tables.db');
export const packsFolder = (folder) => path.join(folder, 'packs');
export const readResult = (folder) => deserialize(readFileSync(resultFile(folder)));
export const writeResult = (folder, result) => writeFileSync(resultFile(folder), serialize(result));
