import { StyleSheet, View } from 'react-native';
import { colors, radius, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** The five tabs. Each is as wide as its label needs, so that none is cut on a narrow phone. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  function open(route, isCurrent) {
    // On this event the current tab's stack returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isCurrent) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isCurrent = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isCurrent}
              onPress={() => open(route, isCurrent)}
              style={[styles.tab, isCurrent && styles.current]}
            >
              <Icon name={isCurrent ? icon : `${icon}-outline`} color={colors.white} />
              <AppText
                chrome
                size="tiny"
                face={isCurrent ? 'bold' : 'regular'}
                color={colors.white}
                numberOfLines={1}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.pill },
  tabs: { ...shared.column, flexDirection: 'row', padding: space.tight },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    paddingVertical: space.tight,
  },
  current: { backgroundColor: colors.menu },
});
