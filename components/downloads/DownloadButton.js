import { useEffect, useState } from 'react';
import { spaceNeededFor } from '../../services/downloads/catalogue.js';
import { downloadPack } from '../../state/downloads.js';
import { saved } from '../../state/toast.js';
import { strings } from '../../strings/index.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import { sizeLabel } from './size.js';

const REFUSAL_SHOWN_MS = 6000;
const words = strings.downloads;

/** Download or Retry. When a download cannot start, the button says why for a while. */
export default function DownloadButton({ packId, pack, label, icon }) {
  const [refusal, setRefusal] = useState(null);

  useEffect(() => {
    const timer = refusal && setTimeout(() => setRefusal(null), REFUSAL_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [refusal]);

  return (
    <>
      <Button
        tone="plain"
        icon={refusal ? 'alert-circle-outline' : icon}
        label={refusal ? words.refusals[refusal] : label}
        aria-live="polite"
        onPress={() => saved(downloadPack(packId).then(setRefusal))}
      />
      {refusal && <Notice>{words.refusalHints[refusal](sizeLabel(spaceNeededFor(pack)))}</Notice>}
    </>
  );
}
