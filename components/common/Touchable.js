import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme.js';

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export default function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
