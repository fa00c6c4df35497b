import { Children, createContext, useContext } from 'react';
import { Text } from 'react-native';
import { fonts, textSizes } from '../../theme.js';
import { textStyle } from './textStyle.js';

// At one size, Devanagari looks smaller than Montserrat.
const DEVANAGARI_ENLARGEMENT = 1.14;
const DEVANAGARI = /[\u0900-\u097f]/;
const DEVANAGARI_RUN = /([\u0900-\u097f](?:[\u0900-\u097f\u200c\u200d .]*[\u0900-\u097f.])?)/;

export const hasDevanagari = (children) =>
  Array.isArray(children)
    ? children.some(hasDevanagari)
    : typeof children === 'string' && DEVANAGARI.test(children);

/** The size of the enclosing AppText. */
export const FontSizeContext = createContext(textSizes.body);

// Neither font has the other's letters, so each run of Devanagari names its own.
function DevanagariRun({ face, children }) {
  const fontSize = useContext(FontSizeContext) * DEVANAGARI_ENLARGEMENT;
  return <Text style={textStyle(fonts[face].devanagari, null, fontSize)}>{children}</Text>;
}

function inScriptRuns(child, face) {
  if (typeof child !== 'string' || !DEVANAGARI.test(child)) return child;
  return child.split(DEVANAGARI_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <DevanagariRun key={index} face={face}>
        {run}
      </DevanagariRun>
    ),
  );
}

/** Text inside an AppText, in its own face ('regular', 'italic' or 'bold') and colour. */
export default function Span({ face = 'regular', color, style, children, ...textProps }) {
  return (
    <Text style={[textStyle(fonts[face].latin, color), style]} {...textProps}>
      {hasDevanagari(children)
        ? Children.map(children, (child) => inScriptRuns(child, face))
        : children}
    </Text>
  );
}
