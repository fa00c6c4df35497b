// The stems of the athematic presents (classes 2, 3, 5, 7, 8, 9): `strong`, `weak`, and where they
// differ from these, `strongV` and `weakV` before a vowel, `weakY` before y, and `weakYVM` before
// y, v and m. `except` replaces single regular forms.
import { joinWithRetroflexion } from '../internalSandhi.js';
import { augmented } from './endings.js';
import { beforeVowel, guna } from './stems.js';

const NASAL_BEFORE = { c: 'Y', j: 'Y', d: 'n', D: 'n', t: 'n', z: 'M', s: 'M', h: 'M' };

/** roditi, rudanti, arodīt. */
function withI(root) {
  const past = augmented(guna(root));
  const except = { [`${past}it`]: `${past}It`, [`${past}iH`]: `${past}IH` };
  return {
    strong: `${guna(root)}i`,
    weak: `${root}i`,
    strongV: guna(root),
    weakV: root,
    weakY: root,
    except,
  };
}

const IRREGULAR = {
  'as 2': {
    strong: 'as',
    weak: 's',
    imperfect: 'As',
    except: { assi: 'asi', sDi: 'eDi', sse: 'se', At: 'AsIt', AH: 'AsIH' },
  },
  'i 2': { strong: 'e', weak: 'i', weakV: 'y', except: { ayan: 'Ayan' } },
  'han 2': {
    strong: 'han',
    weak: 'ha',
    weakV: 'Gn',
    weakYVM: 'han',
    except: { hahi: 'jahi', hansi: 'haMsi' },
  },
  'brU 2': { strong: 'bravI', strongV: 'brav', weak: 'brU' },
  'SI 2': {
    strong: 'Se',
    weak: 'Se',
    weakV: 'Say',
    except: { Sayate: 'Serate', aSayata: 'aSerata', SayatAm: 'SeratAm' },
  },
  'SAs 2': {
    strong: 'SAs',
    weak: 'Siz',
    weakV: 'SAs',
    isReduplicated: true,
    except: { SiqQi: 'SADi' },
  },
  'SAs 2 middle': { strong: 'SAs', weak: 'SAs' },
  'i 2 middle': { strong: 'e', weak: 'i' },
  'hA 3 middle': { strong: 'jihA', weak: 'jihI', weakV: 'jih' },
  'vaS 2': { strong: 'vaS', weak: 'uS' },
  'mfj 2': {
    strong: 'mArz',
    strongV: 'mArj',
    weak: 'mfz',
    weakV: 'mfj',
    weakYVM: 'mfj',
    except: { mArzmi: 'mArjmi' },
  },
  'jAgf 2': { strong: 'jAgar', weak: 'jAgf', isReduplicated: true },
  'ad 2': { strong: 'ad', weak: 'ad', except: { At: 'Adat' } },
  'rud 2': withI('rud'),
  'svap 2': withI('svap'),
  'Svas 2': withI('Svas'),
  'an 2': withI('an'),
  'dA 3': { strong: 'dadA', weak: 'dad', except: { dadDi: 'dehi' } },
  'DA 3': { strong: 'daDA', weak: 'Dad', weakV: 'daD', weakYVM: 'daD', except: { DadDi: 'Dehi' } },
  'hA 3': {
    strong: 'jahA',
    weak: 'jahI',
    weakV: 'jah',
    weakY: 'jah',
  },
  'mA 3': { strong: 'mimA', weak: 'mimI', weakV: 'mim' },
  'hu 3': { strong: 'juho', weak: 'juhu', weakV: 'juhv', except: { juhuhi: 'juhuDi' } },
  'BI 3': { strong: 'biBe', weak: 'biBI', weakV: 'biBy' },
  'Bf 3': { strong: 'biBar', weak: 'biBf' },
  'pF 3': { strong: 'pipar', weak: 'pipf' },
  'Sru 5': { strong: 'SfRo', weak: 'SfRu', weakV: 'SfRv', except: { SfRuhi: 'SfRu' } },
  'kf 8': {
    strong: 'karo',
    weak: 'kuru',
    weakV: 'kurv',
    weakYVM: 'kur',
    except: { kuruhi: 'kuru' },
  },
};

const CLASS_9_BASES = {
  jYA: 'jA',
  jyA: 'ji',
  skamB: 'skaB',
  grah: 'gfh',
  banD: 'baD',
  manT: 'maT',
  granT: 'graT',
  stamB: 'staB',
  pU: 'pu',
  lU: 'lu',
  DU: 'Du',
};

function inNu(base) {
  const afterVowel = /[aAiIuUf]$/.test(base);
  const weak = joinWithRetroflexion(base, 'nu');
  return {
    strong: `${weak.slice(0, -1)}o`,
    weak,
    weakV: afterVowel ? `${weak.slice(0, -1)}v` : `${weak}v`,
    except: afterVowel ? { [`${weak}hi`]: weak } : {},
  };
}

function inNa(root) {
  const base = CLASS_9_BASES[root] ?? root.replace(/F$/, 'f');
  const weak = joinWithRetroflexion(base, 'nI');
  const weakV = weak.slice(0, -1);
  const except = /[aAiIuUf]$/.test(base)
    ? {}
    : { [`${weak}hi`]: joinWithRetroflexion(base, 'Ana') };
  return { strong: `${weakV}A`, weak, weakV, except };
}

function withInfix(root) {
  const [, start, final] = root.match(/^(.*?)[YnM]?(.)$/);
  const strong = joinWithRetroflexion(start, 'na') + final;
  return NASAL_BEFORE[final] && { strong, weak: start + NASAL_BEFORE[final] + final };
}

function regularStems(root, verbClass) {
  if (/[eEoO]$/.test(root)) return null;
  if (verbClass === 2) {
    const strong = /u$/.test(root) ? `${root.slice(0, -1)}O` : guna(root);
    return { strong, strongV: beforeVowel(guna(root)), weak: root };
  }
  if (verbClass === 5) return inNu(root.replace(/F$/, 'f').replace(/mB$/, 'B'));
  if (verbClass === 7) return withInfix(root);
  if (verbClass === 8) return /[nR]$/.test(root) && inNu(root.slice(0, -1));
  return verbClass === 9 && inNa(root);
}

const glide = (weak) => weak.replace(/[uU]$/, 'uv').replace(/[iI]$/, 'iy').replace(/f$/, 'r');

/** Null for a thematic class, and for a reduplicating root that is not listed here. */
export function athematicStems(root, verbClass, voice) {
  const name = `${root} ${verbClass}`;
  const stems = IRREGULAR[`${name} ${voice}`] ?? IRREGULAR[name] ?? regularStems(root, verbClass);
  if (!stems) return null;
  return {
    strongV: beforeVowel(stems.strong),
    weakV: glide(stems.weak),
    isReduplicated: verbClass === 3,
    except: {},
    ...stems,
  };
}
