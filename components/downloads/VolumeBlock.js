import { View } from 'react-native';
import { contentBytes, usePack } from '../../state/downloads.js';
import { strings } from '../../strings/index.js';
import { colors, shared } from '../../theme.js';
import Chip from '../common/Chip.js';
import MenuBlock from '../common/MenuBlock.js';
import Notice from '../common/Notice.js';
import PackControls from './PackControls.js';
import { sizeLabel } from './size.js';

const words = strings.downloads;

/** A dictionary with its size, its status and what can be done with it. */
export default function VolumeBlock({ dictionary: { id, title, isBase } }) {
  const pack = usePack(id);
  const head = { title, subtitle: words.descriptions[id], testID: `volume-${id}` };

  if (isBase) {
    return (
      <MenuBlock {...head} chips={[sizeLabel(contentBytes)]}>
        <View style={shared.wrap}>
          <Chip label={words.statuses.installed} ground={colors.good} />
          <Chip label={words.builtIn} />
        </View>
      </MenuBlock>
    );
  }
  if (!pack) {
    return (
      <MenuBlock {...head}>
        <Notice>{words.notInStarter}</Notice>
      </MenuBlock>
    );
  }

  // The controls word the other two statuses themselves.
  const status = ['notInstalled', 'failed'].includes(pack.status)
    ? [words.statuses[pack.status]]
    : [];
  return (
    <MenuBlock {...head} chips={[sizeLabel(pack.sizeBytes), ...status]}>
      <PackControls packId={id} />
    </MenuBlock>
  );
}
