import { StyleSheet, View } from 'react-native';
import { FONT_SCALE } from '../../services/settings.js';
import { changeSetting, useSettings } from '../../state/settings.js';
import { strings } from '../../strings/index.js';
import { shared } from '../../theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';

const words = strings.more.settings;

export default function FontSizeStepper() {
  const fontScale = useSettings((settings) => settings.fontScale);
  const stepTo = (scale) => ({
    disabled: scale < FONT_SCALE.min || scale > FONT_SCALE.max,
    onPress: () => changeSetting('fontScale', scale),
    style: styles.step,
  });
  return (
    <View style={shared.row}>
      <Button label="−" aria-label={words.smaller} {...stepTo(fontScale - FONT_SCALE.step)} />
      <AppText face="bold" aria-live="polite" style={[shared.fill, shared.centredText]}>
        {`${fontScale}%`}
      </AppText>
      <Button label="+" aria-label={words.larger} {...stepTo(fontScale + FONT_SCALE.step)} />
    </View>
  );
}

const styles = StyleSheet.create({ step: { minWidth: 64 } });
