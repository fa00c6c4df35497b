import { StyleSheet, View } from 'react-native';
import { keyToScript } from '../../sanskrit/transliterate.js';
import { dictionaryMaskOf } from '../../services/dictionaries.js';
import { otherScript, useScript } from '../../state/settings.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Span from '../common/Span.js';
import Badges from './Badges.js';
import Frequency from './Frequency.js';
import Gloss from './Gloss.js';
import Lemma from './Lemma.js';
import WordLabel from './WordLabel.js';

/** A headword in a list. `note` says why it is there, or what is amiss. */
export default function HeadwordRow({ headword, note, ...cardProps }) {
  const script = useScript();
  return (
    <Card testID="headword-row" style={styles.row} {...cardProps}>
      <View style={styles.line}>
        <AppText size="title" tall style={shared.shrink}>
          <Lemma word={headword} />
          <Span
            color={colors.accentSmall}
          >{`  ${keyToScript(headword.key, otherScript(script))}`}</Span>
        </AppText>
        <Frequency score={headword.frequency} />
      </View>
      <View style={styles.line}>
        <WordLabel word={headword} />
        <Badges holders={dictionaryMaskOf(headword.dictionaries)} />
      </View>
      {Boolean(note) && (
        <AppText size="small" color={colors.root}>
          {note}
        </AppText>
      )}
      <Gloss headword={headword} size="small" numberOfLines={1} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingTop: space.small },
  line: { ...shared.wrap, justifyContent: 'space-between', rowGap: 0 },
});
