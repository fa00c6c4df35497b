// Answers one input per line of standard input with one line of JSON. Each file in query/ is a verb.
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { importFile, modulesIn } from './modulesIn.js';
import { openServices } from './openServices.js';

const verbs = modulesIn(path.join(import.meta.dirname, 'query'));
const USAGE = `Usage: npm run -s query -- ${[...verbs.keys()].join('|')} [--volumes all] < inputs`;

async function main() {
  const { values, positionals } = parseArgs({
    options: { volumes: { type: 'string', default: 'base' } },
    allowPositionals: true,
  });
  const isValid = positionals.length === 1 && ['all', 'base'].includes(values.volumes);
  if (!isValid || !verbs.has(positionals[0])) throw new Error(USAGE);

  const { answer } = await importFile(verbs.get(positionals[0]));
  const services = await openServices({ allVolumes: values.volumes === 'all' });
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const output = await answer(services, line).catch((error) => ({ error: error.message }));
    console.log(JSON.stringify(output));
  }
}

await main().catch((error) => {
  console.error(error.message);
  process.exitCode = 2;
});
