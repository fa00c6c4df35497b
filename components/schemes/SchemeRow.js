import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScript, useSpelling } from '../../state/settings.js';
import { wordLabel } from '../../strings/describe.js';
import { language } from '../../strings/index.js';
import { colors, shared } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Chip from '../common/Chip.js';
import Span from '../common/Span.js';
import WholeWords from './WholeWords.js';

function SchemeRow({ scheme, onOpen }) {
  const [spell, script] = [useSpelling(), useScript()];
  return (
    <Card testID="scheme-row" style={styles.row} onPress={() => onOpen(scheme.id)}>
      <View style={styles.line}>
        <AppText size="title" tall={script !== 'iast'} style={shared.shrink}>
          <Span face="bold" color={colors.navy}>
            {spell(scheme.key)}
          </Span>
          <Span color={colors.grammar}>{` ${wordLabel({}, script, scheme.genders)}`}</Span>
        </AppText>
        <Chip label={String(scheme.id)} ground={colors.tile} />
      </View>
      <WholeWords size="small">{scheme.title[language]}</WholeWords>
    </Card>
  );
}

export default memo(SchemeRow);

const styles = StyleSheet.create({
  row: { gap: 2 },
  line: { ...shared.row, justifyContent: 'space-between' },
});
