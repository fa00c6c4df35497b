import { StyleSheet, View } from 'react-native';
import { strings } from '../../strings/index.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';
import IconButton from '../texts/IconButton.js';
import Prose from './Prose.js';
import SanskritText from './SanskritText.js';

/** A verse or a passage of prose. `onOpen` is handed what a sheet should show. */
export default function PassageCard({
  passage,
  selectedStart,
  isCommentaryOpen,
  onToggle,
  onOpen,
}) {
  const { id, reference, sanskrit, body, footnotes, commentary } = passage;
  const selectWord = (start) => onOpen({ word: { passageId: id, text: sanskrit, start } });
  const openNote = (marker) => onOpen({ note: footnotes.find((note) => note.marker === marker) });
  return (
    <Card testID={`passage ${reference}`} style={sanskrit && styles.verse}>
      <AppText size="small" face="bold" color={colors.accentSmall}>
        {reference}
      </AppText>
      {sanskrit && (
        <SanskritText text={sanskrit} selectedStart={selectedStart} onSelect={selectWord} />
      )}
      {body.length > 0 && (
        <Prose spans={body} onOpenNames={(names) => onOpen({ names })} onOpenNote={openNote} />
      )}
      {(commentary || sanskrit) && (
        <View style={styles.actions}>
          {commentary && (
            <Touchable aria-expanded={isCommentaryOpen} onPress={onToggle} style={styles.toggle}>
              <AppText size="small" face="bold" color={colors.navy} style={shared.shrink}>
                {strings.texts.commentary}
              </AppText>
              <Icon name={isCommentaryOpen ? 'chevron-up' : 'chevron-down'} size={18} />
            </Touchable>
          )}
          {sanskrit && (
            <IconButton
              icon="git-branch-outline"
              label={strings.texts.analyzeWords(reference)}
              onPress={() => selectWord(0)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  verse: { paddingBottom: 0 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  toggle: { ...shared.row, flex: 1, justifyContent: 'flex-start', gap: space.tight },
});
