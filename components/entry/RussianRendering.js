import { strings } from '../../strings/index.js';
import { colors } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Span from '../common/Span.js';

/** An article's senses in Russian, with their label. */
export default function RussianRendering({ russian: { senses, isAbridged }, style }) {
  const labels = [strings.common.machineTranslation, isAbridged && strings.entry.abridged];
  return (
    <Card testID="russian-rendering" style={style}>
      <AppText size="small" color={colors.quiet}>
        <Span face="bold" color={colors.navy}>
          {strings.entry.russian}
        </Span>
        {` · ${labels.filter(Boolean).join(', ')}`}
      </AppText>
      {senses.map((sense, index) => (
        <AppText key={index} selectable>
          {senses.length > 1 && <Span face="bold" color={colors.word}>{`${index + 1}. `}</Span>}
          {sense}
        </AppText>
      ))}
    </Card>
  );
}
