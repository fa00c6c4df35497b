import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { referenceOf } from '../../services/passageIds.js';
import { removeBookmark } from '../../state/reading.js';
import { useLongPress } from '../../state/useLongPress.js';
import { language, strings } from '../../strings/index.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import SwipeToDelete from '../common/SwipeToDelete.js';
import Touchable from '../common/Touchable.js';
import IconButton from './IconButton.js';

const DATE = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', year: 'numeric' });

/** Tap to jump, long-press to rename, swipe to delete; the two buttons do the same without gestures. */
function BookmarkRow({ bookmark, onOpen, onRename }) {
  const { id, passageId, label, createdAt } = bookmark;
  const remove = () => removeBookmark(id);
  const rename = () => onRename(bookmark);
  const longPress = useLongPress(rename);
  return (
    <SwipeToDelete onDelete={remove}>
      <Card testID="bookmark" style={styles.row}>
        <Touchable onPress={() => onOpen({ passageId })} {...longPress} style={shared.fill}>
          <AppText face="bold" color={colors.navy}>
            {label}
          </AppText>
          <AppText size="small" color={colors.quiet}>
            {`${referenceOf(passageId)} · ${DATE.format(new Date(createdAt))}`}
          </AppText>
        </Touchable>
        <IconButton icon="pencil" label={strings.texts.renameNamed(label)} onPress={rename} />
        <IconButton
          icon="trash-outline"
          label={strings.texts.deleteNamed(label)}
          onPress={remove}
        />
      </Card>
    </SwipeToDelete>
  );
}

export default memo(BookmarkRow);

const styles = StyleSheet.create({ row: { ...shared.row, gap: 0, paddingRight: space.tight } });
