import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme.js';
import AppText from './AppText.js';

/** A small figure or badge. */
export default function Chip({
  label,
  ground = colors.white,
  color = colors.navy,
  size = 'small',
}) {
  return (
    <AppText
      size={size}
      face="bold"
      color={color}
      style={[styles.chip, { backgroundColor: ground }]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: radius.chip,
    paddingHorizontal: space.small,
    paddingVertical: 1,
  },
});
