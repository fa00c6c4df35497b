import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Pending from '../components/common/Pending.js';
import SearchBar from '../components/common/SearchBar.js';
import RecentSearches from '../components/search/RecentSearches.js';
import SearchResults from '../components/search/SearchResults.js';
import { useInstalledIds } from '../state/downloads.js';
import { rememberSearch } from '../state/history.js';
import { services } from '../state/services.js';
import { useLoaded } from '../state/useLoaded.js';
import { useOpenEntry } from '../state/useOpenEntry.js';
import { strings } from '../strings/index.js';
import { shared } from '../theme.js';

const DEBOUNCE_MS = 150;

export default function SearchScreen({ navigation }) {
  const [text, setText] = useState('');
  const query = text.trim();
  const find = useCallback(
    async () => (query ? { query, ...(await services.search.find(query)) } : undefined),
    [query],
  );
  const {
    data: answer,
    error,
    retry,
  } = useLoaded(find, useInstalledIds(), query ? DEBOUNCE_MS : 0);
  const answered = answer?.query;
  const openEntry = useOpenEntry();

  // Were `open` to change with each answer, every row would be drawn twice.
  const shownQuery = useRef(null);
  useEffect(() => {
    shownQuery.current = answered;
  }, [answered]);
  const open = useCallback(
    (headwordId) => {
      openEntry(headwordId);
      rememberSearch(shownQuery.current);
    },
    [openEntry],
  );
  const analyze = useCallback(() => {
    navigation.navigate('Analyzer', { text: answered });
    rememberSearch(answered);
  }, [navigation, answered]);
  const showVolumes = useCallback(() => navigation.navigate('Volumes'), [navigation]);

  const submit = useCallback(() => rememberSearch(text), [text]);

  function renderBody() {
    if (query === '') return <RecentSearches onChoose={setText} />;
    if (error) return <Pending error={error} retry={retry} />;
    if (!answer) return null;
    return (
      <SearchResults
        answer={answer}
        onOpen={open}
        onAnalyze={analyze}
        onShowVolumes={showVolumes}
      />
    );
  }

  return (
    <View style={shared.fill}>
      <SearchBar
        label={strings.search.field}
        placeholder={strings.search.placeholder}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {renderBody()}
    </View>
  );
}
