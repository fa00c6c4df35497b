import { colors } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Span from '../common/Span.js';

export default function NameCard({ name }) {
  return (
    <Card testID="name">
      <AppText size="title" face="bold" color={colors.navy}>
        {name.russian}
        <Span color={colors.accentSmall}>{`  ${name.iast}`}</Span>
      </AppText>
      <AppText>{name.description}</AppText>
    </Card>
  );
}
