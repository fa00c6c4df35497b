import { useCallback, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import TokenAnalysis from '../components/analysis/TokenAnalysis.js';
import AppText from '../components/common/AppText.js';
import Button from '../components/common/Button.js';
import Field from '../components/common/Field.js';
import Message from '../components/common/Message.js';
import Notice from '../components/common/Notice.js';
import { pageProps } from '../components/common/Page.js';
import Pending from '../components/common/Pending.js';
import { MAX_INPUT_LENGTH } from '../services/analyzer.js';
import { services } from '../state/services.js';
import { useLoaded } from '../state/useLoaded.js';
import { useOpenEntry } from '../state/useOpenEntry.js';
import { strings } from '../strings/index.js';
import { colors, shared, space } from '../theme.js';

const words = strings.analyzer;

const excessOf = (text) => text.length - MAX_INPUT_LENGTH;

function Form({ initialText, onSubmit }) {
  const [text, setText] = useState(initialText);
  const excess = excessOf(text);

  function submit() {
    Keyboard.dismiss();
    onSubmit(text);
  }

  return (
    <View style={styles.form}>
      <Field
        multiline
        label={words.field}
        placeholder={words.placeholder}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      {excess > 0 && (
        <Notice role="alert" ground={colors.bad}>
          {words.tooLong(excess)}
        </Notice>
      )}
      <View style={styles.actions}>
        <AppText size="small" face={excess > 0 ? 'bold' : 'regular'}>
          {`${text.length} / ${MAX_INPUT_LENGTH}`}
        </AppText>
        <Button
          label={words.analyze}
          disabled={excess > 0 || text.trim() === ''}
          onPress={submit}
          style={styles.button}
        />
      </View>
    </View>
  );
}

export default function AnalyzerScreen({ route }) {
  const initialText = route.params?.text ?? '';
  const [submitted, setSubmitted] = useState(excessOf(initialText) > 0 ? '' : initialText);
  const analyze = useCallback(() => submitted && services.analyzer.analyze(submitted), [submitted]);
  const { data: analysis, isLoading, error, retry } = useLoaded(analyze);
  const openEntry = useOpenEntry();

  function renderEmpty() {
    if (!submitted)
      return <Message icon="git-branch-outline" title={words.start} hint={words.startHint} />;
    if (isLoading || error) return <Pending error={isLoading ? null : error} retry={retry} />;
    return <Message title={words.noWords} hint={words.startHint} />;
  }

  return (
    <FlatList
      {...pageProps}
      testID={isLoading ? undefined : `analysis of ${submitted}`}
      data={(!isLoading && analysis?.tokens) || []}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => <TokenAnalysis token={item} onOpenEntry={openEntry} />}
      ListHeaderComponent={<Form initialText={initialText} onSubmit={setSubmitted} />}
      ListEmptyComponent={renderEmpty()}
      removeClippedSubviews={false}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
    />
  );
}

const styles = StyleSheet.create({
  form: { gap: space.gap },
  input: { height: 112, textAlignVertical: 'top' },
  actions: { ...shared.wrap, justifyContent: 'space-between' },
  button: { minWidth: '50%' },
});
