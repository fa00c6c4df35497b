import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScript, useSpelling } from '../../state/settings.js';
import { featuresInFull, featuresInShort, lemmaName, wordLabel } from '../../strings/describe.js';
import { strings } from '../../strings/index.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import Tile from '../common/Tile.js';
import Touchable from '../common/Touchable.js';
import Frequency from '../words/Frequency.js';
import Gloss from '../words/Gloss.js';
import Lemma from '../words/Lemma.js';
import WordLabel from '../words/WordLabel.js';

const ALTERNATIVES_AT_FIRST = 3;

/** A reading's headword, or what is known of a lemma that no dictionary has. */
const wordOf = (reading) => reading.headword ?? { key: reading.lemma, pos: reading.pos };

function Alternatives({ readings, onOpenEntry }) {
  const script = useScript();
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? readings : readings.slice(0, ALTERNATIVES_AT_FIRST);
  return (
    <>
      <AppText size="small" color={colors.quiet}>
        {strings.analyzer.otherReadings}
      </AppText>
      <View style={shared.wrap}>
        {shown.map((reading, index) => (
          <Tile
            key={index}
            label={`${lemmaName(wordOf(reading), script)}  ${wordLabel(wordOf(reading), script)}`}
            detail={featuresInShort(reading.features, reading.variants)}
            disabled={!reading.headword}
            onPress={() => onOpenEntry(reading.headword.id)}
          />
        ))}
        {shown.length < readings.length && (
          <Tile
            label={strings.analyzer.moreReadings(readings.length - shown.length)}
            onPress={() => setIsWhole(true)}
          />
        )}
      </View>
    </>
  );
}

/** One word of an analysis: its form, lemma, grammar and meaning, then its other readings. */
function SegmentCard({ segment, onOpenEntry, hasEntryButton }) {
  const spell = useSpelling();
  const [reading, ...others] = segment.readings;
  const { headword } = reading;
  const grammar = featuresInFull(reading.features, reading.variants);
  return (
    <Card testID="segment" style={styles.card}>
      <Touchable
        role="link"
        testID="lemma"
        disabled={!headword}
        onPress={() => onOpenEntry(headword.id)}
        style={shared.row}
      >
        <AppText size="title" face="bold" tall color={colors.word} style={shared.fill}>
          {`${spell(segment.form)} → `}
          <Lemma word={wordOf(reading)} color={colors.accentSmall} />
        </AppText>
        {headword && <Icon name="chevron-forward" />}
      </Touchable>
      <View style={styles.labels}>
        <WordLabel word={wordOf(reading)} />
        {headword && <Frequency score={headword.frequency} />}
      </View>
      {Boolean(grammar) && <AppText color={colors.grammar}>{grammar}</AppText>}
      {headword && <Gloss headword={headword} numberOfLines={2} />}
      {headword && hasEntryButton && (
        <Button label={strings.analyzer.openEntry} onPress={() => onOpenEntry(headword.id)} />
      )}
      {others.length > 0 && <Alternatives readings={others} onOpenEntry={onOpenEntry} />}
    </Card>
  );
}

export default memo(SegmentCard);

const styles = StyleSheet.create({
  card: { paddingTop: 2, gap: space.tight },
  labels: { ...shared.wrap, justifyContent: 'space-between' },
});
