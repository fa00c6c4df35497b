import { useScript } from '../../state/settings.js';
import { spokenWordLabel, wordLabel } from '../../strings/describe.js';
import { colors, shared } from '../../theme.js';
import AppText from '../common/AppText.js';

/** Part of speech and gender in the display script. `genders` lists all in place of the usual one. */
export default function WordLabel({ word, genders, size = 'small' }) {
  const label = wordLabel(word, useScript(), genders);
  if (!label) return null;
  return (
    <AppText
      size={size}
      face="bold"
      color={colors.grammar}
      aria-label={spokenWordLabel(word, genders)}
      style={shared.shrink}
    >
      {label}
    </AppText>
  );
}
