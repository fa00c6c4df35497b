import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme.js';
import AppText from './AppText.js';

/** A line that the reader should not miss. */
export default function Notice({ ground = colors.middling, children, ...textProps }) {
  return (
    <AppText size="small" style={[styles.notice, { backgroundColor: ground }]} {...textProps}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.pill,
    overflow: 'hidden',
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
  },
});
