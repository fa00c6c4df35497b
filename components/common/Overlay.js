import { Modal, Pressable, StyleSheet } from 'react-native';
import { colors } from '../../theme.js';

/** Dims the whole window behind a sheet or a dialog. Back, Escape or a tap outside closes it. */
export default function Overlay({ onClose, ignoresTaps, children }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.backdrop}
        disabled={ignoresTaps}
        onPress={onClose}
      />
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
});
