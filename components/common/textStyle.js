import { StyleSheet } from 'react-native';

const styles = new Map();

/** A text style, made once for each combination: a registered style is far cheaper than an inline one. */
export function textStyle(fontFamily, color, fontSize, lineHeight) {
  const name = `${fontFamily} ${color} ${fontSize} ${lineHeight}`;
  if (!styles.has(name)) {
    const given = Object.entries({ fontFamily, color, fontSize, lineHeight }).filter(
      ([, value]) => value,
    );
    styles.set(name, StyleSheet.create({ text: Object.fromEntries(given) }).text);
  }
  return styles.get(name);
}
