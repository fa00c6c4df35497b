import { memo, useEffect, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { keyToScript } from '../../sanskrit/transliterate.js';
import { useScript } from '../../state/settings.js';
import { featuresInShort, lemmaName } from '../../strings/describe.js';
import { strings } from '../../strings/index.js';
import { space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Message from '../common/Message.js';
import { pageProps } from '../common/Page.js';
import HeadwordRow from '../words/HeadwordRow.js';

const words = strings.search;

// A screenful is drawn first, and the rest once the user has paused.
const FIRST_ROWS = 6;
const REST_DELAY_MS = 120;

const Result = memo(function Result({ result: { headword, form }, onOpen }) {
  const script = useScript();
  const note =
    form &&
    words.formOf(
      keyToScript(form.key, script),
      featuresInShort(form.features, form.variants),
      lemmaName(headword, script),
    );
  return <HeadwordRow headword={headword} note={note} onPress={() => onOpen(headword.id)} />;
});

function SearchResults({ answer, onOpen, onAnalyze, onShowVolumes }) {
  const list = useRef(null);
  const [shownWhole, setShownWhole] = useState(null);
  const { results, closeMatches, inUninstalled, suggestAnalyzer } = answer;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    const timer = setTimeout(() => setShownWhole(answer), REST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [answer]);

  const hints = (closeMatches || inUninstalled > 0 || suggestAnalyzer) && (
    <View style={styles.hints}>
      {suggestAnalyzer && (
        <Button icon="git-branch-outline" label={words.analyze} onPress={onAnalyze} />
      )}
      {inUninstalled > 0 && (
        <Button
          role="link"
          tone="plain"
          icon="cloud-download-outline"
          label={words.notDownloaded(inUninstalled)}
          onPress={onShowVolumes}
        />
      )}
      {closeMatches && (
        <AppText size="small" face="bold" aria-live="polite">
          {words.closeMatches}
        </AppText>
      )}
    </View>
  );

  // Rows are keyed by position, so that a new answer updates them in place of building them anew.
  return (
    <FlatList
      {...pageProps}
      ref={list}
      testID={`results for ${answer.query}`}
      data={shownWhole === answer ? results : results.slice(0, FIRST_ROWS)}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => <Result result={item} onOpen={onOpen} />}
      ListHeaderComponent={hints || null}
      ListEmptyComponent={
        inUninstalled > 0 ? null : (
          <Message icon="help-circle-outline" title={words.nothing} hint={words.nothingHint} />
        )
      }
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={4}
      windowSize={3}
    />
  );
}

export default memo(SearchResults);

const styles = StyleSheet.create({ hints: { gap: space.gap } });
