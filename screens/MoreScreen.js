import MenuBlock from '../components/common/MenuBlock.js';
import Page from '../components/common/Page.js';
import { DICTIONARIES } from '../services/dictionaries.js';
import { useHasOutdatedVolumes, useInstalledIds } from '../state/downloads.js';
import { strings } from '../strings/index.js';

const words = strings.more;

export default function MoreScreen({ navigation }) {
  const installedIds = useInstalledIds();
  const hasOutdated = useHasOutdatedVolumes();
  const leadingTo = (screen) => ({
    title: strings.common.titles[screen],
    onPress: () => navigation.navigate(screen),
  });
  return (
    <Page>
      <MenuBlock {...leadingTo('Favourites')} icon="star" />
      <MenuBlock
        {...leadingTo('Volumes')}
        icon="library"
        subtitle={hasOutdated && words.outdatedVolumes}
        chips={[words.installedCount(installedIds.length, DICTIONARIES.length)]}
      />
      <MenuBlock {...leadingTo('Settings')} icon="settings" />
      <MenuBlock {...leadingTo('About')} icon="information-circle" />
    </Page>
  );
}
