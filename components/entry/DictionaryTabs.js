import { View } from 'react-native';
import { dictionaryById } from '../../services/dictionaries.js';
import { strings } from '../../strings/index.js';
import { shared } from '../../theme.js';
import Tile from '../common/Tile.js';

/** A tab for each installed dictionary that has the word, and a greyed one for each of the rest. */
export default function DictionaryTabs({ articles, missingIds, currentId, onSelect, onDownload }) {
  return (
    <View role="tablist" style={shared.wrap}>
      {articles.map(({ dictionary }) => (
        <Tile
          key={dictionary}
          role="tab"
          label={dictionaryById(dictionary).title}
          selected={dictionary === currentId}
          onPress={() => onSelect(dictionary)}
        />
      ))}
      {missingIds.map((id) => (
        <Tile
          key={id}
          muted
          label={dictionaryById(id).title}
          detail={strings.common.download}
          onPress={onDownload}
        />
      ))}
    </View>
  );
}
