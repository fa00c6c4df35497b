import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';

const TINTS = [colors.bad, colors.middling, colors.good];

/** A rounded bar, filled and tinted by a value from 0 to 1. `label` is what a screen reader says. */
export default function ValueBar({ value, label, style }) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  const tint = TINTS[Math.min(TINTS.length - 1, Math.floor((percent / 100) * TINTS.length))];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      {percent > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tint }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 11,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.quiet,
    backgroundColor: colors.track,
  },
  // Its own rounded edge spares the track a clip, which is slow to draw.
  fill: { height: '100%', borderRadius: 5, borderRightWidth: 1.5, borderColor: colors.quiet },
});
