import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** A button that is only an icon, with `label` for a screen reader. */
export default function IconButton({ icon, label, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} color={touchableProps.disabled ? colors.disabled : colors.navy} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
