import { strings } from '../../strings/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Dialog from './Dialog.js';

/** Asks before something is removed. It closes itself either way. */
export default function ConfirmDialog({ title, message, confirmLabel, onConfirm, onClose }) {
  function confirm() {
    onClose();
    onConfirm();
  }
  const actions = (
    <>
      <Button tone="plain" label={strings.common.cancel} onPress={onClose} />
      <Button tone="danger" label={confirmLabel} onPress={confirm} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <AppText>{message}</AppText>
    </Dialog>
  );
}
