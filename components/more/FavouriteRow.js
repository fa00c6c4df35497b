import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isStarterContent, useInstalledIds } from '../../state/downloads.js';
import { removeFavourite } from '../../state/favourites.js';
import { useSpelling } from '../../state/settings.js';
import { useOpenEntry } from '../../state/useOpenEntry.js';
import { strings } from '../../strings/index.js';
import { colors, radius, shared } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import SwipeToDelete from '../common/SwipeToDelete.js';
import Touchable from '../common/Touchable.js';
import Lemma from '../words/Lemma.js';
import HeadwordRow from '../words/HeadwordRow.js';

const WHY_MISSING = isStarterContent
  ? strings.downloads.notInStarter
  : strings.more.favourites.dropped;

/** `headword` is missing if an update has dropped the word; the saved key still names it. */
function FavouriteRow({ favourite: { headwordId, key, headword } }) {
  const navigation = useNavigation();
  const openEntry = useOpenEntry();
  const spell = useSpelling();
  const installedIds = useInstalledIds();
  const isAvailable = headword?.dictionaries.some((id) => installedIds.includes(id));
  const remove = () => removeFavourite(headwordId);

  return (
    <SwipeToDelete onDelete={remove}>
      <View style={styles.row} testID="favourite">
        <View style={shared.fill}>
          {isAvailable ? (
            <HeadwordRow headword={headword} onPress={() => openEntry(headword.id)} />
          ) : (
            <Card onPress={headword && (() => navigation.navigate('Volumes'))}>
              <AppText size="title" tall>
                <Lemma word={headword ?? { key }} />
              </AppText>
              <AppText size="small" color={colors.danger}>
                {headword ? strings.entry.unavailable : WHY_MISSING}
              </AppText>
            </Card>
          )}
        </View>
        <Touchable
          aria-label={strings.more.favourites.remove(spell(key))}
          onPress={remove}
          style={styles.remove}
        >
          <Icon name="trash-outline" />
        </Touchable>
      </View>
    </SwipeToDelete>
  );
}

export default memo(FavouriteRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.tile, borderRadius: radius.block },
  remove: { alignItems: 'center' },
});
