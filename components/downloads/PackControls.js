import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cancelPack, deletePack, usePack } from '../../state/downloads.js';
import { strings } from '../../strings/index.js';
import { colors, shared, space, TOUCH_TARGET } from '../../theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Chip from '../common/Chip.js';
import ConfirmDialog from '../common/ConfirmDialog.js';
import Notice from '../common/Notice.js';
import ValueBar from '../common/ValueBar.js';
import DownloadButton from './DownloadButton.js';
import { megabytesOf, sizeLabel } from './size.js';

const { common, downloads: words } = strings;

/**
 * A pack's state and what can be done with it, for the body of a MenuBlock. `installedLabel` words
 * the installed state. Shows nothing if this content has no such pack.
 */
export default function PackControls({
  packId,
  downloadLabel = () => common.download,
  installedLabel = words.statuses.installed,
}) {
  const pack = usePack(packId);
  const [isConfirming, setConfirming] = useState(false);
  if (!pack) return null;

  if (pack.status === 'downloading') {
    // The bar takes the place of Download, so that a double tap does not land on Cancel.
    return (
      <>
        <View style={styles.progress}>
          <AppText size="small" color={colors.white}>
            {words.steps[pack.step](Math.round(pack.progress * 100))}
          </AppText>
          <ValueBar value={pack.progress} label={words.statuses.downloading} />
        </View>
        <Button tone="plain" label={common.cancel} onPress={() => cancelPack(packId)} />
      </>
    );
  }

  if (pack.status === 'installed') {
    return (
      <View style={styles.installed}>
        <Chip label={installedLabel} ground={colors.good} />
        <Button
          tone="plain"
          icon="trash-outline"
          label={common.delete}
          onPress={() => setConfirming(true)}
        />
        {isConfirming && (
          <ConfirmDialog
            title={words.deleteTitle}
            message={words.deleteMessage(sizeLabel(pack.sizeBytes))}
            confirmLabel={common.delete}
            onConfirm={() => deletePack(packId)}
            onClose={() => setConfirming(false)}
          />
        )}
      </View>
    );
  }

  const hasFailed = pack.status === 'failed';
  return (
    <>
      <DownloadButton
        packId={packId}
        pack={pack}
        icon={hasFailed ? 'refresh' : 'cloud-download-outline'}
        label={hasFailed ? common.retry : downloadLabel(megabytesOf(pack.sizeBytes))}
      />
      {pack.problem && (
        <Notice role="alert" ground={hasFailed ? colors.bad : colors.middling}>
          {words.problems[pack.problem]}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: space.small },
  installed: { ...shared.wrap, justifyContent: 'space-between' },
});
