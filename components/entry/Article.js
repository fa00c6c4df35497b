import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { services } from '../../state/services.js';
import { showToast } from '../../state/toast.js';
import { language, strings } from '../../strings/index.js';
import { page, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Sheet from '../common/Sheet.js';
import RussianRendering from './RussianRendering.js';
import Sense from './Sense.js';

const linesOf = (sections) =>
  sections.flatMap(({ homonym, senses }) =>
    senses.map((spans, index) => ({
      spans,
      homonym: index === 0 && sections.length > 1 ? homonym : '',
      opensCard: index === 0,
      closesCard: index === senses.length - 1,
    })),
  );

/** An article under its `head`. Only the senses near the screen are drawn, so any length opens at once. */
export default function Article({ article, head, onOpenEntry }) {
  const [explanation, setExplanation] = useState(null);
  const lines = useMemo(() => linesOf(article.sections), [article]);

  const onPressSpan = useCallback(
    async (span) => {
      try {
        if (span.type === 'link') {
          const headwordId = await services.entries.follow(span);
          return headwordId ? onOpenEntry(headwordId) : showToast(strings.entry.noTarget);
        }
        const text = await services.entries.explain(article.dictionary, span);
        setExplanation({ title: span.text, text: text ?? strings.entry.noExplanation });
      } catch {
        showToast(strings.common.loadFailed);
      }
    },
    [article.dictionary, onOpenEntry],
  );

  const russian = article.russian && (
    <RussianRendering russian={article.russian} style={styles.russian} />
  );
  return (
    <>
      <FlatList
        data={lines}
        keyExtractor={(_, index) => `${article.dictionary} ${index}`}
        renderItem={({ item }) => <Sense {...item} onPressSpan={onPressSpan} />}
        ListHeaderComponent={
          <View>
            {head}
            {language === 'ru' && russian}
          </View>
        }
        ListFooterComponent={language === 'ru' ? null : russian}
        initialNumToRender={5}
        maxToRenderPerBatch={8}
        windowSize={9}
        contentContainerStyle={styles.list}
      />
      {explanation && (
        <Sheet title={explanation.title} onClose={() => setExplanation(null)}>
          <AppText selectable>{explanation.text}</AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { ...page, gap: 0 }, russian: { marginTop: space.gap } });
