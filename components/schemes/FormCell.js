import { useScript, useSpelling } from '../../state/settings.js';
import { strings } from '../../strings/index.js';
import { colors } from '../../theme.js';
import AppText from '../common/AppText.js';
import Span from '../common/Span.js';

/**
 * A cell's forms, one a line. What follows the first `fixedLength` sounds is coloured as the
 * ending, in IAST only: Devanagari joins a stem and an ending in one letter. The first `from`
 * sounds are left out, for a hyphen.
 */
export default function FormCell({ forms, fixedLength, from }) {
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
    <AppText key={form} selectable aria-label={from > 0 ? spell(form) : undefined}>
      {(from > 0 ? '-' : '') + spell(form.slice(from, showsEnding ? fixedLength : undefined))}
      {showsEnding && <Span color={colors.accentSmall}>{spell(form.slice(fixedLength))}</Span>}
    </AppText>
  ));
}
