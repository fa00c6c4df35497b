import { StyleSheet, View } from 'react-native';
import { shared, space } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** An empty or error state: what happened, what to do next, and buttons as children. */
export default function Message({ icon, title, hint, children }) {
  return (
    <View style={styles.message}>
      {icon && <Icon name={icon} size={40} />}
      <AppText size="title" face="bold" style={styles.line}>
        {title}
      </AppText>
      {Boolean(hint) && <AppText style={styles.line}>{hint}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { ...shared.column, alignItems: 'center', gap: space.gap, padding: space.wide },
  line: { ...shared.centredText, maxWidth: '100%' },
});
