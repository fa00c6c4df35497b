// The present system of classes 2, 3, 5, 7, 8 and 9, whose endings meet the stem with no vowel
// between: yunaj and ti give yunakti. The result is a list like those of thematic.js.
import { joinWithRetroflexion, retroflexesS } from '../internalSandhi.js';
import { athematicStems } from './athematicStems.js';
import { ATHEMATIC_ENDINGS, augmented, finiteForms } from './endings.js';

const VOWEL = /[aAiIuUfeEoO]/;

/** [stem's end + ending's start, result]; the first that matches applies. */
const JUNCTIONS = [
  [/^d([uoie])h\+s/, 'D$1kz'],
  [/d([uoie])h\+Dv/, 'D$1gDv'],
  [/(d[uoie])h\+[tTD]/, '$1gD'],
  [/ih\+[tTD]/, 'IQ'],
  [/h\+[tTD]/, 'Q'],
  [/D\+[tTD]/, 'dD'],
  [/Y[cj]\+/, 'Nc+'],
  [/[cj]\+D/, 'gD'],
  [/(?:[cjSzh]|kz)\+s/, 'kz'],
  [/[cj]\+/, 'k'],
  [/(?:kz|[Sz])\+t/, 'zw'],
  [/(?:kz|[Sz])\+T/, 'zW'],
  [/(?:kz|[Sz])\+D/, 'qQ'],
  [/[dD]\+(?=[tTs])/, 't'],
  [/s\+Dv/, 'Dv'],
  [/q\+[tT]/, 'ww'],
  [/Mq/, 'Rq'],
];

const IN_PAUSA = { c: 'k', j: 'k', h: 'k', d: 't', D: 't', S: 'w', z: 'w', r: 'H' };

function joinToConsonant(stem, ending) {
  if (ending === 't' || ending === 's') {
    if (stem.endsWith('s')) return stem.slice(0, -1) + (ending === 't' ? 't' : 'H');
    if (stem.endsWith('leh')) return `${stem.slice(0, -1)}w`;
    return stem.slice(0, -1).replace(/d([oe])$/, 'D$1') + (IN_PAUSA[stem.at(-1)] ?? stem.at(-1));
  }
  let text = `${stem}+${ending === 'hi' ? 'Di' : ending}`;
  if (!/^[mvy]/.test(ending)) {
    for (const [pattern, result] of JUNCTIONS) text = text.replace(pattern, result);
  }
  return text.replace('r+s', 'rz').replace('+', '');
}

function joinEnding(stem, ending) {
  if (VOWEL.test(ending[0])) {
    if (!stem.endsWith('A')) return joinWithRetroflexion(stem, ending);
    return joinWithRetroflexion(stem.slice(0, -1), ending.replace(/^a/, 'A'));
  }
  if (!VOWEL.test(stem.at(-1))) return joinToConsonant(stem, ending);
  if (ending === 's') return `${stem}H`;
  return stem + (retroflexesS(stem) ? ending.replace(/^s/, 'z') : ending);
}

function stemFor(stems, ending, isStrong) {
  if (VOWEL.test(ending[0])) return isStrong ? stems.strongV : stems.weakV;
  if (isStrong) return stems.strong;
  return (
    (ending[0] === 'y' && stems.weakY) || (/^[yvm]/.test(ending) && stems.weakYVM) || stems.weak
  );
}

function formOf(stems, tense, marked) {
  let ending = marked.replace('!', '');
  let isStrong = marked !== ending;
  // A reduplicated stem has no n in the third plural: dadati, dadatu, ajuhavuḥ.
  if (stems.isReduplicated && ending === 'an') [ending, isStrong] = ['uH', true];
  else if (stems.isReduplicated) ending = ending.replace(/^ant/, 'at');
  const stem = stemFor(stems, ending, isStrong);
  const base = tense === 'imperfect' ? (stems.imperfect ?? augmented(stem)) : stem;
  const form = joinEnding(base, ending);
  return stems.except[form] ?? form;
}

function participleOf(stems, voice) {
  const features = { tense: 'present', voice, verbForm: 'participle' };
  if (voice === 'middle') return { stem: joinEnding(stems.weakV, 'Ana'), features };
  const participle = stems.isReduplicated ? 'reduplicated' : 'athematic';
  return { stem: joinEnding(stems.weakV, 'at'), features, participle };
}

export function athematicPresentSystem(root, verbClass, voice) {
  const stems = athematicStems(root, verbClass, voice);
  if (!stems) return [];
  const forms = Object.entries(ATHEMATIC_ENDINGS).flatMap(([tense, endings]) =>
    finiteForms(
      endings[voice].map((ending) => formOf(stems, tense, ending)),
      { tense, voice },
    ),
  );
  return [...forms, participleOf(stems, voice)];
}
