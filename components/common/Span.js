import { Children } from 'react';
import { Text } from 'react-native';
import { fonts } from '../../theme.js';

const DEVANAGARI = /[\u0900-\u097f]/;
const DEVANAGARI_RUN = /([\u0900-\u097f](?:[\u0900-\u097f\u200c\u200d .]*[\u0900-\u097f.])?)/;

export const hasDevanagari = (children) =>
  Children.toArray(children).some((child) => typeof child === 'string' && DEVANAGARI.test(child));

// Neither font has the other's letters, so each run of Devanagari names its own.
function inScriptRuns(child, fontFamily) {
  if (typeof child !== 'string' || !DEVANAGARI.test(child)) return child;
  return child.split(DEVANAGARI_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={{ fontFamily }}>
        {run}
      </Text>
    ),
  );
}

/** Text inside an AppText, in its own face ('regular', 'italic' or 'bold') and colour. */
export default function Span({ face = 'regular', color, style, children, ...textProps }) {
  const { latin, devanagari } = fonts[face];
  return (
    <Text style={[{ fontFamily: latin }, color && { color }, style]} {...textProps}>
      {Children.map(children, (child) => inScriptRuns(child, devanagari))}
    </Text>
  );
}
