import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import AppText from '../components/common/AppText.js';
import Message from '../components/common/Message.js';
import { pageProps } from '../components/common/Page.js';
import Pending from '../components/common/Pending.js';
import SearchBar from '../components/common/SearchBar.js';
import NameCard from '../components/texts/NameCard.js';
import { services } from '../state/services.js';
import { useLoaded } from '../state/useLoaded.js';
import { strings } from '../strings/index.js';

const words = strings.texts;

const renderName = ({ item }) => <NameCard name={item} />;

export default function NamesScreen() {
  const [query, setQuery] = useState('');
  const load = useCallback(
    async () => ({ query, names: await services.texts.findNames(query) }),
    [query],
  );
  const { data: found, ...pending } = useLoaded(load);
  return (
    <>
      <SearchBar
        style={styles.search}
        label={words.findName}
        placeholder={words.findName}
        value={query}
        onChangeText={setQuery}
      />
      {found ? (
        <FlatList
          {...pageProps}
          key={found.query}
          data={found.names}
          renderItem={renderName}
          keyboardDismissMode="on-drag"
          windowSize={7}
          ListHeaderComponent={
            found.names.length > 0 && <AppText size="small">{words.glossaryCredit}</AppText>
          }
          ListEmptyComponent={<Message title={words.noNames} hint={words.noNamesHint} />}
        />
      ) : (
        <Pending {...pending} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: 0 } });
