import { useWindowDimensions } from 'react-native';
import { useFontFactor } from '../../state/settings.js';
import { shared, space, textSizes } from '../../theme.js';

const MARGINS = 2 * (space.gap + space.inset);

/** For a size of text, `em` is its size in points, and `availableEms` the room inside a card. */
export function useCardEms() {
  const { width, fontScale } = useWindowDimensions();
  const factor = useFontFactor() * fontScale;
  return (size) => {
    const em = textSizes[size] * factor;
    return { em, availableEms: (Math.min(width, shared.column.maxWidth) - MARGINS) / em };
  };
}
