import { memo, useEffect, useRef, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useAfterPaint } from '../../state/useAfterPaint.js';
import { strings } from '../../strings/index.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Message from '../common/Message.js';
import Page from '../common/Page.js';
import ResultRow from './ResultRow.js';

const words = strings.search;

// The rows that fit above the keyboard are drawn first. The rest follow, and yield to typing.
const FIRST_ROWS = 4;
const LEAST_ROW_HEIGHT = 80;

// With 100 rows at most, adding screenfuls costs less than a list that measures and drops its rows.
function SearchResults({ answer, onOpen, onAnalyze, onShowVolumes }) {
  const { query, results, closeMatches, inUninstalled, suggestAnalyzer } = answer;
  const page = useRef(null);
  const screenful = Math.ceil(useWindowDimensions().height / LEAST_ROW_HEIGHT);
  const [scrolled, setScrolled] = useState({});
  const drawn = useAfterPaint(answer);
  const count = Math.min(results.length, scrolled.answer === drawn ? scrolled.count : screenful);
  const rows = [
    ...results.slice(0, FIRST_ROWS),
    ...(drawn?.results.slice(FIRST_ROWS, count) ?? []),
  ];

  useEffect(() => {
    page.current.scrollTo({ y: 0, animated: false });
  }, [answer]);

  function drawAhead({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (isNearEnd && count < results.length) setScrolled({ answer, count: count + screenful });
  }

  // Keyed by position, a new answer updates its rows in place of building them anew.
  return (
    <Page
      ref={page}
      testID={`${drawn === answer ? 'results' : 'first results'} for ${query}`}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      onScroll={drawAhead}
      scrollEventThrottle={100}
    >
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
      {rows.map((result, index) => (
        <ResultRow key={index} result={result} onOpen={onOpen} />
      ))}
      {results.length === 0 && inUninstalled === 0 && (
        <Message icon="help-circle-outline" title={words.nothing} hint={words.nothingHint} />
      )}
    </Page>
  );
}

export default memo(SearchResults);
