import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DICTIONARIES } from '../../services/dictionaries.js';
import { useInstalledIds } from '../../state/downloads.js';
import { colors, shared } from '../../theme.js';
import Chip from '../common/Chip.js';

const INSTALLED = { ground: colors.menu, color: colors.white };
const NOT_INSTALLED = { ground: colors.disabled, color: colors.quiet };

const Badge = memo(Chip);

/** The dictionaries that hold a word, given as a bit mask. Those not downloaded are grey. */
function Badges({ holders }) {
  const installedIds = useInstalledIds();
  return (
    <View style={styles.badges}>
      {DICTIONARIES.filter(({ bit }) => holders & bit).map(({ id, badge }) => (
        <Badge
          key={id}
          size="tiny"
          label={badge}
          {...(installedIds.includes(id) ? INSTALLED : NOT_INSTALLED)}
        />
      ))}
    </View>
  );
}

export default memo(Badges);

const styles = StyleSheet.create({ badges: { ...shared.wrap, ...shared.shrink, gap: 3 } });
