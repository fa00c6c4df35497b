import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { wordsIn } from '../../services/texts/sanskritText.js';
import { services } from '../../state/services.js';
import { useSpelling } from '../../state/settings.js';
import { useLoaded } from '../../state/useLoaded.js';
import { useOpenEntry } from '../../state/useOpenEntry.js';
import { strings } from '../../strings/index.js';
import { colors, shared } from '../../theme.js';
import TokenAnalysis from '../analysis/TokenAnalysis.js';
import AppText from '../common/AppText.js';
import Pending from '../common/Pending.js';
import Sheet from '../common/Sheet.js';
import IconButton from '../texts/IconButton.js';

const analyze = ({ passageId, isCommentary, text, start }) =>
  services.texts.analyzeWord({ text, start, verseId: isCommentary ? null : passageId });

/** The analysis of the selected word. Its arrows reach the other words without a long press. */
export default function WordSheet({ word, onMove, onClose }) {
  const spell = useSpelling();
  const openEntry = useOpenEntry();
  const load = useCallback(() => analyze(word), [word]);
  const { data: token, error, retry } = useLoaded(load);
  const words = wordsIn(word.text);
  const index = words.findIndex(({ start }) => start === word.start);

  function leaveForEntry(headwordId) {
    onClose();
    openEntry(headwordId);
  }

  const step = (icon, label, to) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={!to}
      onPress={() => onMove({ ...word, start: to.start })}
    />
  );

  // The highlight answers the press. A sheet that rose empty would only delay its own filling.
  if (!token && !error) return null;
  return (
    <Sheet title={strings.texts.analysis} onClose={onClose}>
      {token ? (
        <TokenAnalysis
          key={token.start}
          token={{ ...token, surface: spell(token.key) }}
          onOpenEntry={leaveForEntry}
          hasEntryButtons
        />
      ) : (
        <Pending error={error} retry={retry} />
      )}
      <View style={shared.row}>
        {step('chevron-back', strings.texts.previousWord, words[index - 1])}
        <AppText size="tiny" color={colors.quiet} style={styles.source}>
          {token?.isFromCorpus ? strings.texts.fromCorpus : ''}
        </AppText>
        {step('chevron-forward', strings.texts.nextWord, words[index + 1])}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ source: { ...shared.fill, ...shared.centredText } });
