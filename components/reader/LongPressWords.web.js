import { Pressable, StyleSheet } from 'react-native';
import { useLongPress } from '../../state/useLongPress.js';
import AppText from '../common/AppText.js';

/** Text has no long press on the web, so the whole block takes it and asks which piece was hit. */
export default function LongPressWords({ pieces, onSelect, ...textProps }) {
  const longPress = useLongPress(({ nativeEvent }) => {
    const word = pieces[nativeEvent.target.dataset.piece]?.word;
    if (word) onSelect(word);
  });
  return (
    <Pressable tabIndex={-1} {...longPress} style={styles.block}>
      <AppText {...textProps}>
        {pieces.map(({ text, style }, index) => (
          <span key={index} data-piece={index} style={style}>
            {text}
          </span>
        ))}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({ block: { userSelect: 'none' } });
