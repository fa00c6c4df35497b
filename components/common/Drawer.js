import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, MOTION_MS, shared, space } from '../../theme.js';

const MOST_OF_WINDOW = 0.8;
const MOTION = { duration: MOTION_MS };

// The library's own parts would be read out as sliders, in English.
const Background = ({ style }) => <View style={[style, shared.panel]} />;
const Handle = () => <View style={styles.handle} />;

/** Rises from the bottom, as tall as its content, and can be dragged away by its handle. */
export default function Drawer({ onClose, children }) {
  const { height } = useWindowDimensions();
  // On Android a modal is a window of its own, and needs its own root for gestures.
  return (
    <GestureHandlerRootView style={styles.column}>
      <BottomSheet
        enablePanDownToClose
        // In a browser, a finger could otherwise not scroll the content.
        enableContentPanningGesture={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        maxDynamicContentSize={height * MOST_OF_WINDOW}
        animationConfigs={MOTION}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClose}
      >
        <BottomSheetScrollView>{children}</BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  column: { ...shared.column, flex: 1, pointerEvents: 'box-none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.gap,
    borderRadius: 2,
    backgroundColor: colors.quiet,
  },
});
