// The forms that a name of the glossary takes in Russian prose: Рама gives Рамы, Раме, Раму, Рамой.

// By the nominative's last letter, which the endings replace. Other names do not decline.
// Names in -а also have a plural, for a family (Рагхавов).
// A spelling that Russian never uses (Гангы) does no harm, since it is never met.
const SINGULAR = [
  [/а$/, 'а ы и е у ой ою ей ею ов ам ами ах'],
  [/я$/, 'я и е ю ей ею'],
  [/[ьй]$/, 'ь й я ю ем е'],
  [/(?<![аеиоуыэюя])$/, '- а у ом ем е'],
];
// Peoples and classes of beings are listed in the plural, and are also met one at a time.
const PLURAL = [
  [/(?<=[ьае])и$/, 'и ев й ям ями ях я ю е ей ем'],
  [/[ыи]$/, 'ы и ов ев ей - ам ами ах а у е ом ем ой'],
];

// A final -и that the Sanskrit lacks is the Russian plural: Наги (Nāga), but not Агни (Agni).
const isPlural = ({ russian, iast }) => /[ыи]$/.test(russian) && !/[iī]$/.test(iast);

function declined(nominative, declensions) {
  const [last, endings] = declensions.find(([pattern]) => pattern.test(nominative)) ?? [];
  if (!last) return [nominative];
  return endings.split(' ').map((ending) => nominative.replace(last, ending.replace('-', '')));
}

/** Only plurals are also matched in lower case: ума, сома and куша are common words. */
export function nameForms(name) {
  if (!isPlural(name)) return declined(name.russian, SINGULAR);
  return declined(name.russian, PLURAL).flatMap((form) => [form, form.toLowerCase()]);
}
