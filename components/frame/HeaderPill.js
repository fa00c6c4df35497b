import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** An action in the header: an icon or a short text, with `label` for a screen reader. */
export default function HeaderPill({
  label,
  icon,
  iconColor = colors.white,
  text,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={styles.pill} {...touchableProps}>
      {icon ? (
        <Icon name={icon} color={iconColor} />
      ) : (
        <AppText chrome face="bold" color={colors.white}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    backgroundColor: colors.pill,
    borderRadius: radius.pill,
    paddingHorizontal: space.gap,
  },
});
