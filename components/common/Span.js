import { Children, createContext, useContext } from 'react';
import { Text } from 'react-native';
import { fonts, textSizes } from '../../theme.js';
import { textStyle } from './textStyle.js';

// At one size, Devanagari looks smaller than Montserrat.
const DEVANAGARI_ENLARGEMENT = 1.14;
const DEVANAGARI = /[\u0900-\u097f]/;
const DEVANAGARI_RUN = /([\u0900-\u097f](?:[\u0900-\u097f\u200c\u200d .]*[\u0900-\u097f.])?)/;

const ONLY_DEVANAGARI = /^[\u0900-\u097f][\u0900-\u097f .·]*$/;

export const hasDevanagari = (children) =>
  Array.isArray(children)
    ? children.some(hasDevanagari)
    : typeof children === 'string' && DEVANAGARI.test(children);

/** The size of the enclosing AppText. */
export const FontSizeContext = createContext(textSizes.body);

// Neither font has the other's letters, so each run of Devanagari names its own.
function inScriptRuns(child, devanagari) {
  if (typeof child !== 'string' || !DEVANAGARI.test(child)) return child;
  return child.split(DEVANAGARI_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={devanagari}>
        {run}
      </Text>
    ),
  );
}

/** Text inside an AppText, in its own face ('regular', 'italic' or 'bold') and colour. */
export default function Span({ face = 'regular', color, style, children, ...textProps }) {
  const fontSize = useContext(FontSizeContext) * DEVANAGARI_ENLARGEMENT;
  const devanagari = hasDevanagari(children) && textStyle(fonts[face].devanagari, null, fontSize);
  const isOneRun = typeof children === 'string' && ONLY_DEVANAGARI.test(children);
  return (
    <Text
      style={[textStyle(fonts[face].latin, color), style, isOneRun && devanagari]}
      {...textProps}
    >
      {devanagari && !isOneRun
        ? Children.map(children, (child) => inScriptRuns(child, devanagari))
        : children}
    </Text>
  );
}
