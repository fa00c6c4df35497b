import { StyleSheet, View } from 'react-native';
import { colors, radius, shared, space } from '../../theme.js';
import Touchable from './Touchable.js';

/** A cream block; with `onPress`, a button. */
export default function Card({ style, ...props }) {
  const Block = props.onPress ? Touchable : View;
  return <Block style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    ...shared.shadow,
    backgroundColor: colors.card,
    borderRadius: radius.block,
    paddingHorizontal: space.inset,
    paddingVertical: space.gap,
    gap: space.small,
  },
});
