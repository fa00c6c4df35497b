import { StyleSheet, TextInput, View } from 'react-native';
import { useFontFactor } from '../../state/settings.js';
import { strings } from '../../strings/index.js';
import { colors, fonts, radius, space, textSizes, TOUCH_TARGET } from '../../theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A text input with a spoken label and a clear button. The keyboard leaves the text alone. */
export default function Field({ label, icon, style, ...inputProps }) {
  const fontSize = textSizes.title * useFontFactor();
  return (
    <View style={[styles.frame, inputProps.multiline && styles.tallFrame]}>
      {icon && <Icon name={icon} size={20} color={colors.quiet} />}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        placeholderTextColor={colors.quiet}
        style={[styles.input, { fontSize }, style]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label={strings.common.clear}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clear}
        >
          <Icon name="close-circle" color={colors.quiet} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gap,
    backgroundColor: colors.white,
    borderRadius: radius.block,
    borderWidth: 1.5,
    borderColor: colors.pill,
  },
  tallFrame: { alignItems: 'flex-start' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.small,
    paddingVertical: space.gap,
    color: colors.ink,
    fontFamily: fonts.input,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: { alignItems: 'center' },
});
