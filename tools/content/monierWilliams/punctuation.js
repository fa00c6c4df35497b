// The marks that are left over where the edition, or a gloss, has dropped words.

const RULES = [
  [/ ?(?:\([ ,;.]*\)|\[[ ,;.]*\])/g, ''],
  [/,⟧/g, '⟧,'],
  [/([,;:])(?: ?[,;])+/g, '$1'],
  [/[,;] ?\.(?!\.)/g, '.'],
  [/, ?([;:])/g, '$1'],
  [/[,;] ?([)\]])/g, '$1'],
  [/([([]) ?[,;]/g, '$1'],
  [/(?<!\.)\.((?: ?[)\]])?) \.(?!\.)/g, '.$1'],
  [/(?<=[\p{L}\d])\.\.(?!\.)/gu, '.'],
  [/ ([?!”])/g, '$1'],
  [/“ /g, '“'],
];

export const withoutStrayMarks = (text) =>
  RULES.reduce((result, [stray, kept]) => result.replace(stray, kept), text);
