import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { shared, space } from '../../theme.js';
import Overlay from './Overlay.js';
import Panel from './Panel.js';
import Rise from './Rise.js';

/** A question in a cream panel that stays above the keyboard. Render it only while it is open. */
export default function Dialog({ hasUnsavedText, ...panelProps }) {
  return (
    <Overlay onClose={panelProps.onClose} ignoresTaps={hasUnsavedText}>
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <Rise distance={80} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Panel {...panelProps} />
          </ScrollView>
        </Rise>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  dialog: { ...shared.column, ...shared.panel, maxHeight: '80%', paddingTop: space.small },
});
