import { StyleSheet } from 'react-native';
import { colors, radius, shared, space } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const TONES = {
  primary: { ground: colors.navy, ink: colors.white },
  plain: { ground: colors.tile, ink: colors.ink },
  danger: { ground: colors.danger, ink: colors.white },
  disabled: { ground: colors.disabled, ink: colors.quiet },
};

export default function Button({ label, icon, tone = 'primary', style, ...touchableProps }) {
  const { ground, ink } = TONES[touchableProps.disabled ? 'disabled' : tone];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: ground }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <AppText face="bold" color={ink} style={[shared.shrink, shared.centredText]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    maxWidth: '100%',
    borderRadius: radius.block,
    paddingHorizontal: space.inset,
    paddingVertical: space.small,
  },
});
