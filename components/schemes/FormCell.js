import { useScript, useSpelling } from '../../state/settings.js';
import { strings } from '../../strings/index.js';
import { colors } from '../../theme.js';
import AppText from '../common/AppText.js';
import Span from '../common/Span.js';

/**
 * A cell's forms, one a line. What follows the first `fixedLength` sounds is coloured as the
 * ending, in IAST only: Devanagari joins a stem and an ending in one letter.
 */
export default function FormCell({ forms, fixedLength }) {
  const spell = useSpelling();
  const showsEnding = useScript() === 'iast' && fixedLength > 0;
  if (forms.length === 0) {
    return (
      <AppText color={colors.quiet} aria-label={strings.basics.noForm}>
        —
      </AppText>
    );
  }
  return forms.map((form) => (
    <AppText key={form} selectable>
      {spell(showsEnding ? form.slice(0, fixedLength) : form)}
      {showsEnding && <Span color={colors.accentSmall}>{spell(form.slice(fixedLength))}</Span>}
    </AppText>
  ));
}
