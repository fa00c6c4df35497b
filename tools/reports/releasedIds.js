// Checks the built database against a released one, given as the argument: each released id must
// still name the same spelling, or be listed in content/successors.tsv.
import { keyToIast } from '../../sanskrit/transliterate.js';
import { openNodeDatabase } from '../../storage/nodeDatabase.js';
import { readSuccessors } from '../content/lexicon/successors.js';
import { openServices } from '../openServices.js';

const database = openNodeDatabase(process.argv[2], { readOnly: true });
const released = await database.all('SELECT id, key, pos FROM headword');
const current = await (await openServices()).headwords.byIds(released.map(({ id }) => id));
const successors = new Map(readSuccessors().map(({ id, successor }) => [id, successor]));

function fateOf({ id, key, pos }) {
  const word = current.get(id);
  if (word?.id === id && word.key === key) return word.pos === pos ? 'unchanged' : 'relabelled';
  if (word && word.key === successors.get(id)) return 'carried over';
  return successors.get(id) === null ? 'never a word' : 'lost';
}

const fates = Map.groupBy(released, fateOf);
for (const [fate, words] of fates) console.log(`${fate}: ${words.length}`);
for (const { key, pos } of fates.get('lost') ?? []) console.log(keyToIast(key), pos);
process.exitCode = fates.has('lost') ? 1 : 0;
