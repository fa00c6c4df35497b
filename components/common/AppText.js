import { useFontFactor } from '../../state/settings.js';
import { CHROME_SCALE_LIMIT, colors, textSizes } from '../../theme.js';
import Span, { FontSizeContext, hasDevanagari } from './Span.js';
import { textStyle } from './textStyle.js';

// Devanagari needs room above and below for its marks.
const LINE_HEIGHT = { latin: 1.4, devanagari: 1.7 };

/**
 * A block of text at the user's font size. `tall` makes room for Devanagari inside nested spans;
 * `chrome` marks headers and tab labels, which scale only a little.
 */
export default function AppText({
  size = 'body',
  color = colors.ink,
  tall,
  chrome,
  style,
  ...spanProps
}) {
  const factor = useFontFactor();
  const fontSize = textSizes[size] * (chrome ? Math.min(factor, CHROME_SCALE_LIMIT) : factor);
  const spacing = LINE_HEIGHT[tall || hasDevanagari(spanProps.children) ? 'devanagari' : 'latin'];
  return (
    <FontSizeContext value={fontSize}>
      <Span
        color={color}
        style={[textStyle(null, null, fontSize, Math.round(fontSize * spacing)), style]}
        maxFontSizeMultiplier={chrome ? CHROME_SCALE_LIMIT : undefined}
        {...spanProps}
      />
    </FontSizeContext>
  );
}
