import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings/index.js';
import { colors, radius, shared, space } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Page from './Page.js';
import Rise from './Rise.js';
import Touchable from './Touchable.js';

/** A cream panel that slides up over the screen. Render it only while it is open. */
export default function Sheet({ title, onClose, actions, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} style={shared.fill} onPress={onClose} />
        <Rise distance={80} style={[styles.panel, { paddingBottom: bottom }]} testID="sheet">
          <View style={styles.head}>
            <AppText
              role="heading"
              size="title"
              face="bold"
              color={colors.word}
              style={shared.fill}
            >
              {title}
            </AppText>
            <Touchable aria-label={strings.common.close} onPress={onClose} style={styles.close}>
              <Icon name="close" size={26} />
            </Touchable>
          </View>
          <Page contentContainerStyle={styles.body} automaticallyAdjustKeyboardInsets={false}>
            {children}
            {actions && <View style={styles.actions}>{actions}</View>}
          </Page>
        </Rise>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: {
    ...shared.column,
    maxHeight: '80%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.block,
    borderTopRightRadius: radius.block,
  },
  head: { ...shared.row, paddingLeft: space.inset, padding: space.small },
  close: { alignItems: 'center', alignSelf: 'flex-start' },
  body: { padding: space.inset, paddingTop: space.tight, gap: space.gap },
  actions: { ...shared.wrap, justifyContent: 'flex-end', gap: space.gap },
});
