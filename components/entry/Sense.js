import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontFactor } from '../../state/settings.js';
import { strings } from '../../strings/index.js';
import { colors, radius, space, textSizes } from '../../theme.js';
import AppText from '../common/AppText.js';
import Span, { hasDevanagari } from '../common/Span.js';
import Touchable from '../common/Touchable.js';

const LOOKS = {
  sanskrit: { face: 'italic', color: colors.accentSmall },
  link: { face: 'italic', color: colors.accentSmall, style: { textDecorationLine: 'underline' } },
  grammar: { face: 'bold', color: colors.grammar },
  abbreviation: { color: colors.grammar },
  citation: { color: colors.quiet },
  emphasis: { face: 'italic' },
  strong: { face: 'bold', color: colors.word },
};
const TAPPABLE = ['link', 'grammar', 'abbreviation', 'citation'];

const FOLD = { fromSpans: 60, toSpans: 14, proseShare: 0.25 };

const lettersIn = (spans) =>
  spans.reduce((sum, { text }) => sum + text.replace(/[^a-z]/gi, '').length, 0);

/** A verb's opening list of forms can fill screens before its first meaning. */
const isListOfForms = (spans) =>
  spans.length > FOLD.fromSpans &&
  lettersIn(spans.filter(({ type }) => type === 'text')) < lettersIn(spans) * FOLD.proseShare;

/** One line of an article. Consecutive senses join into one cream card. */
function Sense({ spans, homonym, opensCard, closesCard, onPressSpan }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isFolded = opensCard && !closesCard && !isUnfolded && isListOfForms(spans);
  const shown = isFolded ? spans.slice(0, FOLD.toSpans) : spans;
  const quiet = { fontSize: textSizes.small * useFontFactor() };
  return (
    <View
      testID="sense"
      style={[styles.sense, opensCard && styles.first, closesCard && styles.last]}
    >
      {!opensCard && <View style={styles.rule} />}
      <AppText selectable tall={hasDevanagari(spans.map(({ text }) => text))}>
        {Boolean(homonym) && <Span {...LOOKS.strong}>{`${homonym}. `}</Span>}
        {shown.map((span, index) =>
          span.type === 'text' ? (
            span.text
          ) : (
            <Span
              key={index}
              {...LOOKS[span.type]}
              {...(span.type === 'citation' && { style: quiet })}
              {...(TAPPABLE.includes(span.type) && {
                role: 'link',
                onPress: () => onPressSpan(span),
              })}
            >
              {span.text}
            </Span>
          ),
        )}
        {isFolded && '…'}
      </AppText>
      {isFolded && (
        <Touchable onPress={() => setIsUnfolded(true)}>
          <AppText size="small" face="bold" color={colors.navy}>
            {strings.entry.unfold}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export default memo(Sense);

const styles = StyleSheet.create({
  sense: {
    backgroundColor: colors.card,
    paddingHorizontal: space.inset,
    paddingBottom: space.small,
  },
  rule: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.track,
    marginBottom: space.small,
  },
  first: {
    marginTop: space.gap,
    paddingTop: space.gap,
    borderTopLeftRadius: radius.block,
    borderTopRightRadius: radius.block,
  },
  last: {
    paddingBottom: space.gap,
    borderBottomLeftRadius: radius.block,
    borderBottomRightRadius: radius.block,
  },
});
