import { useSpelling } from '../../state/settings.js';
import { colors } from '../../theme.js';
import Span from '../common/Span.js';

/** A headword in the display script, with a green √ before a root. Goes inside an AppText. */
export default function Lemma({ word, color = colors.navy }) {
  const spell = useSpelling();
  return (
    <>
      {word.isRoot && (
        <Span face="bold" color={colors.root}>
          √
        </Span>
      )}
      <Span face="bold" color={color}>
        {spell(word.key)}
      </Span>
    </>
  );
}
