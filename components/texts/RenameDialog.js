import { useState } from 'react';
import { isValidLabel, labelLength, MAX_LABEL_LENGTH } from '../../services/bookmarks.js';
import { renameBookmark } from '../../state/reading.js';
import { strings } from '../../strings/index.js';
import { colors } from '../../theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Field from '../common/Field.js';
import Notice from '../common/Notice.js';
import Dialog from '../common/Dialog.js';

/** Stays open after a failed save, so that the typed label is not lost. */
export default function RenameDialog({ bookmark, onClose }) {
  const [label, setLabel] = useState(bookmark.label);
  const [hasFailed, setHasFailed] = useState(false);
  const isValid = isValidLabel(label);

  async function save() {
    if (!isValid) return;
    if (await renameBookmark(bookmark.id, label)) onClose();
    else setHasFailed(true);
  }

  const actions = (
    <>
      <Button tone="plain" label={strings.common.cancel} onPress={onClose} />
      <Button label={strings.texts.save} disabled={!isValid} onPress={save} />
    </>
  );
  return (
    <Dialog
      title={strings.texts.rename}
      onClose={onClose}
      actions={actions}
      hasUnsavedText={label !== bookmark.label}
    >
      <Field
        autoFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        label={strings.texts.label}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={save}
      />
      <AppText size="small">{`${labelLength(label)} / ${MAX_LABEL_LENGTH}`}</AppText>
      {(!isValid || hasFailed) && (
        <Notice role="alert" ground={colors.bad}>
          {isValid ? strings.common.saveFailed : strings.texts.labelRule(MAX_LABEL_LENGTH)}
        </Notice>
      )}
    </Dialog>
  );
}
