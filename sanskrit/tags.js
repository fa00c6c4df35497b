// A part of speech and its features (features.js), packed into one small integer. The tags of a
// stem and of an ending combine with |, and masks pick out the categories to compare.
import {
  CASES,
  DERIVATIONS,
  GENDERS,
  NUMBERS,
  PARTS_OF_SPEECH,
  PERSONS,
  TENSES,
  VERB_FORMS,
  VOICES,
} from './features.js';

const CATEGORIES = {
  case: CASES,
  number: NUMBERS,
  gender: GENDERS,
  compound: [true],
  pos: PARTS_OF_SPEECH,
  person: PERSONS,
  tense: TENSES,
  voice: VOICES,
  verbForm: VERB_FORMS,
  derivation: DERIVATIONS,
};

const FIELDS = [];
export const MASKS = {};
for (const [name, values] of Object.entries(CATEGORIES)) {
  const last = FIELDS[FIELDS.length - 1];
  const shift = last ? last.shift + last.width : 0;
  const width = 32 - Math.clz32(values.length);
  FIELDS.push({ name, values, shift, width });
  MASKS[name] = ((1 << width) - 1) << shift;
}

/** Packs features, with `pos` among them if it is known. */
export const packTag = (features) =>
  FIELDS.reduce(
    (tag, { name, values, shift }) => tag | ((values.indexOf(features[name]) + 1) << shift),
    0,
  );

const unpacked = new Map();

/** A tag as { pos, features }. The result is shared: do not change it. */
export function unpackTag(tag) {
  if (!unpacked.has(tag)) {
    const found = {};
    for (const { name, values, shift } of FIELDS) {
      const value = values[((tag & MASKS[name]) >> shift) - 1];
      if (value !== undefined) found[name] = value;
    }
    const { pos = null, ...features } = found;
    unpacked.set(tag, { pos, features });
  }
  return unpacked.get(tag);
}

export const isMember = (tag) => (tag & MASKS.compound) !== 0;
