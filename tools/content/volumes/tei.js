// Flattens the entries of Böhtlingk-Roth's TEI files into runs of text of one kind each.
import { Parser } from 'htmlparser2';

const KINDS = {
  orth: 'key',
  hyph: 'heading',
  bibl: 'citation',
  gram: 'grammar',
  ref: 'page',
  idno: 'id',
  c: 'dash',
};

const PRINT_MARKS = /\[Page[^\]]*\]|[†¦¤\\]|#+/g;
// The digital edition has these signs in place of a metre's pattern.
const METRE = /\{Ç\}(?:[ ,]*\{[Ç?]\})*/g;
// In "Med. m. 14" the letter is a chapter, not a gender.
const LABEL_IN_CITATION = /(?<=^|\d\.? )((?:[mfn]|adj)\.)(?! ?\d)/;

/** Drops the marks of the printed page, and takes out labels that were tagged as citations. */
function cleaned(run) {
  if (run.kind === 'sanskrit' || !(run.text?.length > 1)) return run;
  const text = run.text
    .replace(PRINT_MARKS, '')
    .replace(METRE, '[Schema]')
    .replace(/'S\b/g, "'s")
    .replaceAll('{?}', '[?]')
    .replace(/[{}]/g, '')
    .replaceAll('~', '–');
  if (run.kind !== 'citation') return { kind: run.kind, text };
  return text
    .replaceAll('--', '–')
    .split(LABEL_IN_CITATION)
    .map((part, at) => ({ kind: at % 2 ? 'grammar' : 'citation', text: part }))
    .filter((part) => part.text);
}

function kindOf(name, { ana, rendition }, outer) {
  if (name === 'w') return ana?.toLowerCase() ?? 'sanskrit';
  if (name === 'hi' && outer !== 'citation') return rendition === '#i' ? 'meaning' : 'name';
  return KINDS[name] ?? outer;
}

/**
 * Calls `onEntry({ key, heading, page, homonym, runs })` for each entry. A run is `{ kind, text }`;
 * the start of a numbered sense is a run of kind 'sense', with its `level`.
 */
export function readTeiEntries(xml, onEntry) {
  const kinds = ['text'];
  let entry = null;

  function addRun(kind, text) {
    const last = entry.runs.at(-1);
    if (last?.kind === kind && kind !== 'grammar') last.text += text;
    else entry.runs.push({ kind, text });
  }

  const handlers = {
    onopentag(name, attributes) {
      const kind = kindOf(name, attributes, kinds.at(-1));
      kinds.push(kind);
      if (name === 'entry') entry = { key: '', heading: '', page: '', homonym: '', runs: [] };
      if (!entry) return;
      if (name === 'g') ontext('°');
      else if (name === 'w' && (kind === 'arabic' || kind === 'russian')) addRun(kind, '');
      else if (attributes.unit === 'hom') entry.homonym = attributes.n;
      else if (attributes.unit === 'H') kinds.fill('id', kinds.length - 2);
      else if (name === 'sense' && attributes.n)
        entry.runs.push({ kind: 'sense', level: attributes.ana });
    },
    ontext,
    // The conversion to TEI left some sense numbers between comments.
    oncomment(comment) {
      if (entry && comment.includes("'divm'")) entry.runs.push({ kind: 'sense', level: 'e' });
    },
    onclosetag(name) {
      kinds.pop();
      if (name !== 'entry' || !entry) return;
      onEntry({ ...entry, key: entry.key.replaceAll('|', 'L'), runs: entry.runs.flatMap(cleaned) });
      entry = null;
    },
  };

  function ontext(text) {
    const kind = kinds.at(-1);
    if (!entry || kind === 'id') return;
    if (kind === 'key' || kind === 'heading' || kind === 'page') entry[kind] += text;
    else addRun(kind, text);
  }

  new Parser(handlers, { xmlMode: true }).end(xml);
}
