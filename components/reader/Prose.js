import { StyleSheet } from 'react-native';
import { strings } from '../../strings/index.js';
import { colors } from '../../theme.js';
import AppText from '../common/AppText.js';
import Span from '../common/Span.js';

/** A translation or a note, from its spans. Its names and footnote markers are links. */
export default function Prose({ spans, onOpenNames, onOpenNote }) {
  function renderSpan(span, key) {
    if (span.note) {
      return (
        <Span
          key={key}
          role="link"
          aria-label={strings.texts.footnote(span.note)}
          face="bold"
          color={colors.accentSmall}
          onPress={() => onOpenNote(span.note)}
        >
          {`\u00a0[${span.note}]`}
        </Span>
      );
    }
    if (span.names) {
      return (
        <Span key={key} role="link" style={styles.name} onPress={() => onOpenNames(span.names)}>
          {span.text}
        </Span>
      );
    }
    if (!span.italic) return span;
    return (
      <Span key={key} face="italic">
        {span.text}
      </Span>
    );
  }
  return <AppText>{spans.map(renderSpan)}</AppText>;
}

const styles = StyleSheet.create({
  name: { color: colors.grammar, textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
