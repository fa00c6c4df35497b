import { Text } from 'react-native';
import AppText from '../common/AppText.js';

/** A text of pieces { text, word?, style? }. A long press on a piece reports its `word`. */
export default function LongPressWords({ pieces, onSelect, ...textProps }) {
  return (
    <AppText {...textProps}>
      {pieces.map(({ text, word, style }, index) => (
        <Text key={index} style={style} onLongPress={word && (() => onSelect(word))}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}
