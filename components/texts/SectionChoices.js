import { StyleSheet, View } from 'react-native';
import { useFontFactor } from '../../state/settings.js';
import { strings } from '../../strings/index.js';
import { localised, sectionName } from '../../strings/places.js';
import { colors, radius, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

const NUMBER_WIDTH = 50;

/** Chapters or sargas to choose from: a row for one with a title, else a tile with its number. */
export default function SectionChoices({ sections, currentId, isCompact, onChoose }) {
  const numberTile = { minWidth: NUMBER_WIDTH * useFontFactor() };

  function renderChoice(section) {
    const { id, number, hasPicture } = section;
    const title = isCompact ? null : localised(section.title);
    const [ground, ink] =
      id === currentId
        ? [colors.navy, colors.white]
        : [title ? colors.card : colors.tile, colors.ink];
    const spoken = [sectionName(section), title, hasPicture && strings.texts.illustrated];
    return (
      <Touchable
        key={id}
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => onChoose(id)}
        style={[styles.choice, title ? styles.row : numberTile, { backgroundColor: ground }]}
      >
        <AppText face="bold" color={ink}>
          {String(number)}
        </AppText>
        {title && (
          <AppText color={ink} style={shared.fill}>
            {title}
          </AppText>
        )}
        {hasPicture && <Icon name="image-outline" size={title ? 20 : 12} color={ink} />}
      </Touchable>
    );
  }

  return <View style={shared.wrap}>{sections.map(renderChoice)}</View>;
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: 2, borderRadius: radius.pill },
  row: {
    width: '100%',
    gap: space.gap,
    paddingHorizontal: space.inset,
    paddingVertical: space.gap,
  },
});
