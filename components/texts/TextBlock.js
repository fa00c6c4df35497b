import { useNavigation } from '@react-navigation/native';
import { referenceOf, sectionRangeOf, verseId } from '../../services/passageIds.js';
import { useOpenReader } from '../../state/reading.js';
import { strings } from '../../strings/index.js';
import { colors } from '../../theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import MenuBlock from '../common/MenuBlock.js';
import ValueBar from '../common/ValueBar.js';

const words = strings.texts;

/** A text in the library: how far it has been read, and the way back to that place. */
export default function TextBlock({ textId, position, progress }) {
  const navigation = useNavigation();
  const openReader = useOpenReader();
  const beginning = { passageId: verseId(sectionRangeOf(textId)[0]) };
  return (
    <MenuBlock
      testID={`text ${textId}`}
      title={words.titles[textId]}
      subtitle={words.summaries[textId]}
      chips={[`${Math.floor(progress * 100)}%`]}
      onPress={() => navigation.navigate('Contents', { textId })}
    >
      <ValueBar value={progress} label={words.progress(words.titles[textId])} />
      <AppText size="small" color={colors.tile}>
        {position ? words.stoppedAt(referenceOf(position.passageId)) : words.notBegun}
      </AppText>
      <Button
        tone="plain"
        label={words.continue}
        onPress={() => openReader(position ?? beginning)}
      />
    </MenuBlock>
  );
}
