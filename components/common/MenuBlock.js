import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFontFactor } from '../../state/settings.js';
import { colors, radius, shared, space } from '../../theme.js';
import AppText from './AppText.js';
import Chip from './Chip.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const CHEVRONS = { undefined: 'chevron-forward', false: 'chevron-down', true: 'chevron-up' };

// In a window that is narrower than this for its font size, a title needs the icon's room.
const ROOMY_WIDTH = 190;

/**
 * A navy block with a title and figures in chips. `onPress` opens it, or unfolds it if `isExpanded`
 * is given; children stand below.
 */
export default function MenuBlock({
  title,
  subtitle,
  icon,
  chips = [],
  onPress,
  isExpanded,
  children,
  testID,
}) {
  const Head = onPress ? Touchable : View;
  const { width, fontScale } = useWindowDimensions();
  const isRoomy = width >= ROOMY_WIDTH * fontScale * useFontFactor();
  return (
    <View style={styles.block} testID={testID}>
      <Head style={styles.head} onPress={onPress} aria-expanded={isExpanded}>
        {icon && isRoomy && <Icon name={icon} color={colors.white} />}
        <View style={styles.words}>
          <View style={shared.shrink}>
            <AppText size="title" face="bold" color={colors.white}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText size="small" color={colors.tile}>
                {subtitle}
              </AppText>
            )}
          </View>
          <View style={[shared.wrap, shared.shrink]}>
            {chips.map((label) => (
              <Chip key={label} label={label} />
            ))}
          </View>
        </View>
        {onPress && <Icon name={CHEVRONS[isExpanded]} color={colors.white} />}
      </Head>
      {children && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { ...shared.shadow, backgroundColor: colors.menu, borderRadius: radius.block },
  head: { ...shared.row, padding: space.inset },
  words: { ...shared.wrap, flex: 1, justifyContent: 'space-between' },
  body: { padding: space.inset, paddingTop: 0, gap: space.gap },
});
