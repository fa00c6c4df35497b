import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLaunch } from '../../state/launch.js';
import { strings } from '../../strings/index.js';
import { colors, radius, shared, space, TOUCH_TARGET } from '../../theme.js';
import AppText from '../common/AppText.js';
import Notice from '../common/Notice.js';
import HeaderPill from './HeaderPill.js';

/** Every stack's header: the title on a pill, and the screen's `headerRight` pills. */
export default function Header({ navigation, options, back }) {
  const { top } = useSafeAreaInsets();
  const isStarterContent = useLaunch((state) => state.isStarterContent);
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.content}>
        <View style={styles.pills}>
          {back && (
            <HeaderPill
              icon="chevron-back"
              label={strings.common.back}
              onPress={navigation.goBack}
            />
          )}
          <View style={styles.title}>
            <AppText
              chrome
              role="heading"
              size="title"
              face="bold"
              color={colors.white}
              numberOfLines={1}
            >
              {options.title}
            </AppText>
          </View>
          <View style={styles.actions}>{options.headerRight?.()}</View>
        </View>
        {isStarterContent && !back && <Notice chrome>{strings.common.starter}</Notice>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.header },
  content: {
    ...shared.column,
    gap: space.small,
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
  },
  pills: { ...shared.row, gap: space.small },
  title: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    backgroundColor: colors.pill,
    borderRadius: radius.pill,
    paddingHorizontal: space.inset,
  },
  actions: { ...shared.row, gap: space.small, marginLeft: 'auto' },
});
