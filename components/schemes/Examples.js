import { StyleSheet, View } from 'react-native';
import { useScript, useSpelling } from '../../state/settings.js';
import { wordLabel } from '../../strings/describe.js';
import { strings } from '../../strings/index.js';
import { colors, radius, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import Span from '../common/Span.js';
import Touchable from '../common/Touchable.js';

// The nominative, accusative and instrumental show a word's strong and weak stems.
const SHOWN_CASES = 3;

function leadingForms({ forms }) {
  const number = forms[0].findIndex((cell) => cell.length > 0);
  return forms.slice(0, SHOWN_CASES).map((row) => row[number][0]);
}

/** Words that follow a scheme. One that the dictionary has opens its whole declension. */
export default function Examples({ examples, onDecline }) {
  const [spell, script] = [useSpelling(), useScript()];
  return (
    <Card>
      <AppText role="heading" size="title" face="bold" color={colors.navy}>
        {strings.basics.examples}
      </AppText>
      {examples.map((example) => {
        const { key, genders, headwordId } = example;
        const Row = headwordId ? Touchable : View;
        const action = headwordId && { onPress: () => onDecline(headwordId) };
        return (
          <Row key={key} testID="example" style={styles.example} {...action}>
            <View style={shared.fill}>
              <AppText tall={script !== 'iast'}>
                <Span face="bold">{spell(key)}</Span>
                <Span color={colors.grammar}>{` ${wordLabel({}, script, genders)}`}</Span>
              </AppText>
              <AppText size="small">{leadingForms(example).map(spell).join(', ')}</AppText>
            </View>
            {headwordId && <Icon name="chevron-forward" />}
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  example: {
    ...shared.row,
    backgroundColor: colors.tile,
    borderRadius: radius.pill,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
  },
});
