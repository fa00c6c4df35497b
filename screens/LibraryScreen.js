import MenuBlock from '../components/common/MenuBlock.js';
import Page from '../components/common/Page.js';
import Pending from '../components/common/Pending.js';
import TextBlock from '../components/texts/TextBlock.js';
import { TEXT_IDS } from '../services/passageIds.js';
import { usePositionsRevision } from '../state/reading.js';
import { services } from '../state/services.js';
import { useLoaded } from '../state/useLoaded.js';
import { strings } from '../strings/index.js';

async function loadText(textId) {
  const position = await services.positions.read(textId);
  const progress = position ? await services.texts.progressAt(position.passageId) : 0;
  return { textId, position, progress };
}

const loadTexts = () => Promise.all(TEXT_IDS.map(loadText));

export default function LibraryScreen({ navigation }) {
  const { data: texts, ...pending } = useLoaded(loadTexts, usePositionsRevision());
  if (!texts) return <Pending {...pending} />;
  return (
    <Page>
      {texts.map((text) => (
        <TextBlock key={text.textId} {...text} />
      ))}
      <MenuBlock
        icon="bookmarks"
        title={strings.common.titles.Bookmarks}
        onPress={() => navigation.navigate('Bookmarks')}
      />
      <MenuBlock
        icon="people"
        title={strings.texts.glossary}
        subtitle={strings.texts.glossarySummary}
        onPress={() => navigation.navigate('Names')}
      />
    </Page>
  );
}
