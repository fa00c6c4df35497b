// Prints how many of the grammar tables' stems exact search finds, with only the base dictionary.
import { openServices } from '../openServices.js';
import { listedStems, stemsNotFound } from './exactSearch.js';

const stems = listedStems();
const found = stems.length - (await stemsNotFound((await openServices()).search, stems)).length;
console.log(`${((found / stems.length) * 100).toFixed(2)}% (${found} of ${stems.length})`);
