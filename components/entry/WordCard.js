import { StyleSheet, View } from 'react-native';
import { keyToScript } from '../../sanskrit/transliterate.js';
import { otherScript, useScript } from '../../state/settings.js';
import { strings } from '../../strings/index.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Frequency from '../words/Frequency.js';
import Gloss from '../words/Gloss.js';
import Lemma from '../words/Lemma.js';
import WordLabel from '../words/WordLabel.js';

/** The head of an entry. `onDecline` is given where the word has a declension scheme. */
export default function WordCard({ headword, onDecline }) {
  const script = useScript();
  return (
    <Card testID="word-card" style={styles.card}>
      <AppText selectable size="word" tall={script === 'devanagari'} style={styles.line}>
        <Lemma word={headword} color={colors.word} />
      </AppText>
      <AppText selectable size="title" face="bold" color={colors.accentSmall} style={styles.line}>
        {keyToScript(headword.key, otherScript(script))}
      </AppText>
      <View style={styles.labels}>
        <WordLabel
          word={headword}
          genders={headword.pos === 'noun' ? headword.genders : undefined}
          size="body"
        />
        <Frequency score={headword.frequency} />
      </View>
      <Gloss headword={headword} style={styles.line} />
      {onDecline && (
        <Button
          role="link"
          tone="plain"
          icon="grid-outline"
          label={strings.entry.declension}
          onPress={onDecline}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2 },
  line: { ...shared.centredText, maxWidth: '100%' },
  labels: { ...shared.wrap, justifyContent: 'center', columnGap: space.wide, maxWidth: '100%' },
  link: { marginTop: space.small },
});
