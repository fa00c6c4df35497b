import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings/index.js';
import { colors, shared, space } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** What a sheet or a dialog holds: a title with a close button, the content, and a row of buttons. */
export default function Panel({ title, onClose, actions, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View testID="sheet" style={[styles.panel, { paddingBottom: bottom + space.inset }]}>
      <View style={shared.row}>
        <AppText role="heading" size="title" face="bold" color={colors.word} style={shared.fill}>
          {title}
        </AppText>
        <Touchable aria-label={strings.common.close} onPress={onClose} style={styles.close}>
          <Icon name="close" size={26} />
        </Touchable>
      </View>
      {children}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.inset, gap: space.gap },
  close: { alignItems: 'flex-end', alignSelf: 'flex-start' },
  actions: { ...shared.wrap, justifyContent: 'flex-end', gap: space.gap },
});
