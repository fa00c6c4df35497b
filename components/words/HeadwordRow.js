import { StyleSheet, View } from 'react-native';
import { keyToScript } from '../../sanskrit/transliterate.js';
import { dictionaryById } from '../../services/dictionaries.js';
import { useInstalledIds } from '../../state/downloads.js';
import { otherScript, useScript } from '../../state/settings.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Chip from '../common/Chip.js';
import Span from '../common/Span.js';
import Frequency from './Frequency.js';
import Gloss from './Gloss.js';
import Lemma from './Lemma.js';
import WordLabel from './WordLabel.js';

/** A headword in a list. `note` says why it is there, or what is amiss. */
export default function HeadwordRow({ headword, note, ...cardProps }) {
  const script = useScript();
  const installedIds = useInstalledIds();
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
        <View style={styles.badges}>
          {headword.dictionaries.map((id) => (
            <Chip
              key={id}
              size="tiny"
              label={dictionaryById(id).badge}
              {...(installedIds.includes(id) ? INSTALLED : NOT_INSTALLED)}
            />
          ))}
        </View>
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

const INSTALLED = { ground: colors.menu, color: colors.white };
const NOT_INSTALLED = { ground: colors.disabled, color: colors.quiet };

const styles = StyleSheet.create({
  row: { gap: 2, paddingTop: space.small },
  line: { ...shared.wrap, justifyContent: 'space-between', rowGap: 0 },
  badges: { ...shared.wrap, ...shared.shrink, gap: 3 },
});
