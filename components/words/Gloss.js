import { glossOf } from '../../strings/describe.js';
import { strings } from '../../strings/index.js';
import { colors } from '../../theme.js';
import AppText from '../common/AppText.js';

/** A headword's short meaning, labelled where it is machine translation. */
export default function Gloss({ headword, ...textProps }) {
  const { text, isMachine } = glossOf(headword);
  if (!text) return null;
  return (
    <AppText {...textProps} numberOfLines={isMachine ? undefined : textProps.numberOfLines}>
      {text}
      {isMachine && (
        <AppText size="tiny" face="italic" color={colors.quiet}>
          {`  ${strings.common.machineTranslation.replace(' ', '\u00a0')}`}
        </AppText>
      )}
    </AppText>
  );
}
