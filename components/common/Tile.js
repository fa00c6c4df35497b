import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** One choice among several: pale blue, navy when selected, grey when `muted`. */
export default function Tile({ label, detail, selected, muted, style, ...touchableProps }) {
  const ground = selected ? colors.navy : muted ? colors.disabled : colors.tile;
  const ink = selected ? colors.white : colors.ink;
  const state = { tab: 'aria-selected', radio: 'aria-checked' }[touchableProps.role];
  return (
    <Touchable
      style={[styles.tile, { backgroundColor: ground }, style]}
      {...(state && { [state]: Boolean(selected) })}
      {...touchableProps}
    >
      <AppText size="small" face="bold" color={muted ? colors.quiet : ink}>
        {label}
      </AppText>
      {Boolean(detail) && (
        <AppText size="small" color={ink}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    maxWidth: '100%',
    borderRadius: radius.pill,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
  },
});
