import { strings } from '../../strings/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Sheet from './Sheet.js';

/** Asks before something is removed. It closes itself either way. */
export default function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }) {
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
    <Sheet title={title} onClose={onClose} actions={actions}>
      <AppText>{message}</AppText>
    </Sheet>
  );
}
