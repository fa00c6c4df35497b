import { spellText, wordsIn } from '../../services/texts/sanskritText.js';
import { useScript } from '../../state/settings.js';
import { colors, fonts } from '../../theme.js';
import LongPressWords from './LongPressWords';

const HIGHLIGHT = { backgroundColor: colors.middling };

function piecesOf(text, script, selectedStart) {
  const spelt = (start, end) => spellText(text.slice(start, end), script);
  return wordsIn(text).flatMap((word, index, words) => [
    {
      text: spelt(word.start, word.end),
      word,
      style: word.start === selectedStart ? HIGHLIGHT : undefined,
    },
    { text: spelt(word.end, words[index + 1]?.start) },
  ]);
}

/** Sanskrit in the display script. A long press on a word reports where in `text` it starts. */
export default function SanskritText({ text, selectedStart, onSelect }) {
  const script = useScript();
  const isDevanagari = script === 'devanagari';
  return (
    <LongPressWords
      testID="sanskrit"
      pieces={piecesOf(text, script, selectedStart)}
      onSelect={({ start }) => onSelect(start)}
      size={isDevanagari ? 'title' : 'body'}
      tall={isDevanagari}
      color={colors.grammar}
      style={isDevanagari && { fontFamily: fonts.regular.devanagari }}
    />
  );
}
