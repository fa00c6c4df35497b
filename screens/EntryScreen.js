import { useCallback, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Message from '../components/common/Message.js';
import Page from '../components/common/Page.js';
import Pending from '../components/common/Pending.js';
import Rise from '../components/common/Rise.js';
import Article from '../components/entry/Article.js';
import DictionaryTabs from '../components/entry/DictionaryTabs.js';
import StarButton from '../components/entry/StarButton.js';
import UsagePanel from '../components/entry/UsagePanel.js';
import WordCard from '../components/entry/WordCard.js';
import ScriptToggle from '../components/frame/ScriptToggle.js';
import { useInstalledIds } from '../state/downloads.js';
import { services } from '../state/services.js';
import { useLoaded } from '../state/useLoaded.js';
import { useOpenEntry } from '../state/useOpenEntry.js';
import { strings } from '../strings/index.js';
import { space } from '../theme.js';

async function loadEntry(headwordId) {
  const entry = await services.entries.open(headwordId);
  if (!entry) return null;
  const schemes = await services.schemes.forHeadword(entry.headword);
  return { ...entry, isDeclinable: schemes.length > 0 };
}

export default function EntryScreen({ navigation, route }) {
  const { headwordId } = route.params;
  const installedIds = useInstalledIds();
  const openEntry = useOpenEntry();
  const [chosenId, setChosenId] = useState(null);
  const load = useCallback(() => loadEntry(headwordId), [headwordId]);
  const { data: entry, ...pending } = useLoaded(load, installedIds);
  const headword = entry?.headword;

  useLayoutEffect(() => {
    const headerRight = () => (
      <>
        <ScriptToggle />
        {headword && <StarButton headword={headword} />}
      </>
    );
    navigation.setOptions({ headerRight });
  }, [navigation, headword]);

  if (entry === undefined) return <Pending {...pending} />;
  if (entry === null) return <Message icon="book-outline" title={strings.entry.noArticle} />;

  const { articles } = entry;
  const article = articles.find(({ dictionary }) => dictionary === chosenId) ?? articles[0];
  const missingIds = headword.dictionaries.filter((id) => !installedIds.includes(id));
  const head = (
    <View style={styles.head}>
      <Rise>
        <WordCard
          headword={headword}
          onDecline={entry.isDeclinable && (() => navigation.push('Scheme', { headwordId }))}
        />
      </Rise>
      <UsagePanel entry={entry} onOpenEntry={openEntry} />
      <DictionaryTabs
        articles={articles}
        missingIds={missingIds}
        currentId={article?.dictionary}
        onSelect={setChosenId}
        onDownload={() => navigation.navigate('Volumes')}
      />
    </View>
  );

  if (article) return <Article article={article} head={head} onOpenEntry={openEntry} />;
  return (
    <Page>
      {head}
      <Message
        title={missingIds.length > 0 ? strings.entry.unavailable : strings.entry.noArticle}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ head: { gap: space.gap } });
