/** Picks the Russian form that goes with a count: 1 словарь, 2 словаря, 5 словарей. */
export function russianPlural(count, one, few, many) {
  const [units, tens] = [count % 10, Math.floor(count / 10) % 10];
  if (tens === 1 || units === 0 || units > 4) return many;
  return units === 1 ? one : few;
}

export const groupDigits = (number, separator) =>
  String(number).replace(/\B(?=(\d{3})+$)/g, separator);
