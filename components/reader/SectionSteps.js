import { StyleSheet, View } from 'react-native';
import { strings } from '../../strings/index.js';
import { shared, space } from '../../theme.js';
import Button from '../common/Button.js';

/** The way to the chapters or sargas on either side, where there are any. */
export default function SectionSteps({ section, onGo, style }) {
  const { textId, previousId, nextId } = section;
  const step = (sectionId, label, tone) =>
    sectionId && (
      <Button tone={tone} label={label} onPress={() => onGo(sectionId)} style={styles.step} />
    );
  return (
    <View style={[styles.steps, style]}>
      {step(previousId, strings.texts.previous[textId], 'plain')}
      {step(nextId, strings.texts.next[textId], 'primary')}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { ...shared.wrap, alignContent: 'flex-start', gap: space.gap },
  step: { flexGrow: 1 },
});
