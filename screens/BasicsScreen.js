import { useCallback, useState } from 'react';
import { Platform, SectionList, View } from 'react-native';
import AppText from '../components/common/AppText.js';
import Message from '../components/common/Message.js';
import { pageProps } from '../components/common/Page.js';
import Pending from '../components/common/Pending.js';
import SearchBar from '../components/common/SearchBar.js';
import SchemeRow from '../components/schemes/SchemeRow.js';
import HeadwordRow from '../components/words/HeadwordRow.js';
import { services } from '../state/services.js';
import { useSpelling } from '../state/settings.js';
import { useLoaded } from '../state/useLoaded.js';
import { strings } from '../strings/index.js';
import { colors, shared } from '../theme.js';

const DEBOUNCE_MS = 150;
const MOST_WORDS = 3;
const WORDS = 'words';

/** The dictionary's words that the query spells, or is a form of, and that decline. */
async function declinableWords(query) {
  if (query === '' || query.startsWith('-')) return [];
  const { results } = await services.search.find(query);
  const named = results
    .filter(({ match }) => match !== 'prefix' && match !== 'close')
    .map(({ headword }) => headword);
  const schemes = await Promise.all(named.map((word) => services.schemes.forHeadword(word)));
  return named.filter((_, index) => schemes[index].length > 0).slice(0, MOST_WORDS);
}

async function find(query) {
  const [schemes, words] = await Promise.all([
    services.schemes.list(query),
    declinableWords(query),
  ]);
  const sections = [...new Set(schemes.map(({ group }) => group))].map((group) => ({
    key: group,
    data: schemes.filter((scheme) => scheme.group === group),
  }));
  if (words.length > 0) sections.push({ key: WORDS, data: words });
  return { query, count: schemes.length, sections };
}

function headingOf(group, spell) {
  if (group === WORDS) return strings.basics.words;
  const endings = group.split(' ').map((ending) => `-${spell(ending)}`);
  return strings.basics.groups[group] ?? strings.basics.stemsIn(endings.join(', '));
}

export default function BasicsScreen({ navigation }) {
  const [text, setText] = useState('');
  const query = text.trim();
  const load = useCallback(() => find(query), [query]);
  const { data: found, error, retry } = useLoaded(load, null, query ? DEBOUNCE_MS : 0);
  const spell = useSpelling();
  const open = useCallback((schemeId) => navigation.navigate('Scheme', { schemeId }), [navigation]);
  const decline = (headwordId) => navigation.navigate('Scheme', { headwordId });

  return (
    <View style={shared.fill}>
      <SearchBar
        label={strings.basics.field}
        placeholder={strings.basics.placeholder}
        value={text}
        onChangeText={setText}
      />
      {found ? (
        <SectionList
          {...pageProps}
          key={found.query}
          testID={`schemes for ${found.query}`}
          sections={found.sections}
          keyExtractor={({ id }) => String(id)}
          stickySectionHeadersEnabled={false}
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          initialNumToRender={24}
          ListHeaderComponent={
            found.count > 0 && <AppText size="small">{strings.basics.count(found.count)}</AppText>
          }
          ListEmptyComponent={
            <Message
              icon="search"
              title={strings.basics.nothingFound}
              hint={strings.basics.nothingFoundHint}
            />
          }
          renderSectionHeader={({ section }) => (
            <AppText role="heading" size="title" face="bold" color={colors.navy}>
              {headingOf(section.key, spell)}
            </AppText>
          )}
          renderItem={({ item, section }) =>
            section.key === WORDS ? (
              <HeadwordRow headword={item} onPress={() => decline(item.id)} />
            ) : (
              <SchemeRow scheme={item} onOpen={open} />
            )
          }
        />
      ) : (
        <Pending error={error} retry={retry} />
      )}
    </View>
  );
}
