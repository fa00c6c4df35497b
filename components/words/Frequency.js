import { StyleSheet, View } from 'react-native';
import { useScript } from '../../state/settings.js';
import { numberInScript } from '../../strings/describe.js';
import { strings } from '../../strings/index.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import ValueBar from '../common/ValueBar.js';

/** A headword's frequency from 0 to 100, as a bar with its number. Zero means not attested. */
export default function Frequency({ score }) {
  const script = useScript();
  const { frequency, notAttested } = strings.grammar;
  return (
    <View style={styles.frequency}>
      <ValueBar
        value={score / 100}
        label={score ? frequency(score) : notAttested}
        style={styles.bar}
      />
      <AppText aria-hidden size="small" color={colors.quiet} style={shared.shrink}>
        {score ? numberInScript(score, script) : notAttested}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frequency: { ...shared.row, gap: space.small, maxWidth: '100%' },
  bar: { width: 64 },
});
