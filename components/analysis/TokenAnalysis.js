import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpelling } from '../../state/settings.js';
import { useGrowingCount } from '../../state/useGrowingCount.js';
import { strings } from '../../strings/index.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Tile from '../common/Tile.js';
import SegmentCard from './SegmentCard.js';

const SEGMENTS_AT_ONCE = 3;

/** One token of an analysis: its splits as tiles to choose from, and the chosen one's words. */
export default function TokenAnalysis({ token, onOpenEntry, hasEntryButtons }) {
  const spell = useSpelling();
  const [chosen, setChosen] = useState(0);
  const { splits } = token;
  const drawn = useGrowingCount(splits[chosen]?.length ?? 0, SEGMENTS_AT_ONCE);

  if (splits.length === 0) {
    return (
      <Card testID="unrecognised">
        <AppText size="title" face="bold" color={colors.word}>
          {token.surface}
        </AppText>
        <AppText color={colors.danger}>{strings.analyzer.notRecognised}</AppText>
      </Card>
    );
  }

  const isPlainWord = splits.length === 1 && splits[0].length === 1;
  return (
    <View style={styles.token}>
      {!isPlainWord && (
        <View role="radiogroup" aria-label={strings.analyzer.splits} style={shared.wrap}>
          <AppText face="bold" style={styles.surface}>
            {spell(token.key)}
          </AppText>
          {splits.map((split, index) => (
            <Tile
              key={index}
              role="radio"
              label={split.map(({ form }) => spell(form)).join(' + ')}
              selected={index === chosen}
              onPress={() => setChosen(index)}
            />
          ))}
        </View>
      )}
      {splits[chosen].slice(0, drawn).map((segment, index) => (
        <SegmentCard
          key={`${chosen} ${index}`}
          segment={segment}
          onOpenEntry={onOpenEntry}
          hasEntryButton={hasEntryButtons}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ token: { gap: space.small }, surface: { width: '100%' } });
