// Finds the headword that a cross-reference means, though the book abbreviates it.
import { printedParts, printedToKey } from './paragraph.js';

const CUT_SHORT = /^[^aAiIuUfFxeEoO]+$/;
const POINTER = /(?:\b[Ss]ee|=|\bfor|\bof)(?: under| also)?(?: ?(?:√|\d\.?))* ?⟦([^⟧]*)⟧/;

// '°man' under dharma is dharman: the ending replaces the key from one of its sounds on.
function* withEnding(key, ending) {
  for (let cut = key.length - 1; cut > 0; cut--) {
    if (key[cut] === ending[0]) yield key.slice(0, cut) + ending;
  }
}

// 'a-v' under vedayāna is avedayāna: the last part is the start of the key or of its last member.
function* completed(parts, record) {
  for (const whole of [record.key, printedParts(record.printed).at(-1) ?? '']) {
    if (parts.length > 1 && whole.startsWith(parts.at(-1)))
      yield parts.slice(0, -1).join('') + whole;
  }
}

function* readings(reference, record) {
  const key = printedToKey(reference.replaceAll('°', ''));
  if (!key) return;
  if (
    reference.endsWith('°') ||
    CUT_SHORT.test(key.slice(-printedParts(reference).at(-1).length))
  ) {
    yield* completed(printedParts(reference.replaceAll('°', '')), record);
    return;
  }
  if (reference.startsWith('°')) yield* withEnding(record.key, key);
  else if (reference.startsWith('-')) {
    const members = printedParts(record.printed);
    for (let kept = members.length - 1; kept > 0; kept--)
      yield members.slice(0, kept).join('') + key;
    yield record.key + key;
  } else if (reference.endsWith('-')) yield key + (printedParts(record.printed).at(-1) ?? '');
  else yield key;
}

/** The key that Sanskrit in a record refers to, if `isHeadword` knows it. */
export const resolveReference = (reference, record, isHeadword) =>
  readings(reference, record).find(isHeadword);

/** The key that a paragraph such as "see X" or "w.r. for X" points to. */
export function pointerTarget(text, record, isHeadword, ownKey = record.key) {
  const reference = text.match(POINTER)?.[1];
  const isOther = (key) => key !== ownKey && isHeadword(key);
  return reference && resolveReference(reference, record, isOther);
}
