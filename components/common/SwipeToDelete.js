import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radius, space } from '../../theme.js';
import Icon from './Icon.js';

const REVEALED_WIDTH = 120;

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="trash" color={colors.white} />
  </View>
);

/** A browser ends a drag of the mouse with a click, which would also open the row. */
function dropClickAfterDrag() {
  const drag = new AbortController();
  const options = { capture: true, signal: drag.signal };
  window.addEventListener('click', (event) => event.stopPropagation(), options);
  for (const end of ['pointerup', 'pointercancel', 'pointerdown']) {
    window.addEventListener(end, () => setTimeout(() => drag.abort()), options);
  }
}

/**
 * A row that a swipe to the left removes. `onDelete` resolves to whether it succeeded. The row must
 * also offer a button that does the same.
 */
export default function SwipeToDelete({ onDelete, children }) {
  const swipeable = useRef(null);

  async function deleteOrClose() {
    if (!(await onDelete())) swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={renderBin}
      rightThreshold={REVEALED_WIDTH * 0.75}
      onSwipeableOpen={deleteOrClose}
      onSwipeableOpenStartDrag={Platform.OS === 'web' ? dropClickAfterDrag : undefined}
      containerStyle={styles.row}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.block },
  bin: {
    width: REVEALED_WIDTH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.wide,
    borderRadius: radius.block,
    backgroundColor: colors.danger,
  },
});
