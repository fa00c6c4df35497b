import { StyleSheet, View } from 'react-native';
import { strings } from '../../strings/index.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import IconButton from '../texts/IconButton.js';
import SanskritText from './SanskritText.js';

/** Śrīdhara's comment on a passage, in Sanskrit and in Russian. */
export default function CommentaryCard({ passage, selectedStart, onOpen }) {
  const { reference, sanskrit, russian } = passage.commentary;
  const selectWord = (start) =>
    onOpen({ word: { passageId: passage.id, isCommentary: true, text: sanskrit, start } });
  return (
    <Card testID="commentary" style={styles.card}>
      <View style={shared.row}>
        <AppText size="small" face="bold" color={colors.root} style={shared.fill}>
          {strings.texts.commentaryOn(reference)}
        </AppText>
        {sanskrit && (
          <IconButton
            icon="git-branch-outline"
            label={strings.texts.analyzeComment}
            onPress={() => selectWord(0)}
          />
        )}
      </View>
      {sanskrit && (
        <SanskritText text={sanskrit} selectedStart={selectedStart} onSelect={selectWord} />
      )}
      <AppText size="small" face="italic" color={colors.quiet}>
        {russian ? strings.common.machineTranslation : strings.texts.noRussianComment}
      </AppText>
      {russian && <AppText>{russian}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: space.tight, borderLeftColor: colors.root },
});
