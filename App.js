import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './components/frame/CrashGuard.js';
import Header from './components/frame/Header.js';
import ScriptToggle from './components/frame/ScriptToggle.js';
import TabBar from './components/frame/TabBar.js';
import Toast from './components/frame/Toast.js';
import AboutScreen from './screens/AboutScreen.js';
import AnalyzerScreen from './screens/AnalyzerScreen.js';
import BasicsScreen from './screens/BasicsScreen.js';
import BookmarksScreen from './screens/BookmarksScreen.js';
import ContentsScreen from './screens/ContentsScreen.js';
import EntryScreen from './screens/EntryScreen.js';
import FavouritesScreen from './screens/FavouritesScreen.js';
import LaunchScreen from './screens/LaunchScreen.js';
import LibraryScreen from './screens/LibraryScreen.js';
import MoreScreen from './screens/MoreScreen.js';
import NamesScreen from './screens/NamesScreen.js';
import ReaderScreen from './screens/ReaderScreen.js';
import SchemeScreen from './screens/SchemeScreen.js';
import SearchScreen from './screens/SearchScreen.js';
import SettingsScreen from './screens/SettingsScreen.js';
import VolumesScreen from './screens/VolumesScreen.js';
import { useLaunch } from './state/launch.js';
import { useReducedMotion } from './state/motion.js';
import { strings } from './strings/index.js';
import { colors, shared } from './theme.js';

// Every tab's stack knows every screen, so that Back always returns to where the user came from.
// Imports load at first use (metro.config.cjs), so a screen costs nothing until it is opened.
const SCREENS = {
  About: () => AboutScreen,
  Analyzer: () => AnalyzerScreen,
  Basics: () => BasicsScreen,
  Bookmarks: () => BookmarksScreen,
  Contents: () => ContentsScreen,
  Entry: () => EntryScreen,
  Favourites: () => FavouritesScreen,
  Library: () => LibraryScreen,
  More: () => MoreScreen,
  Names: () => NamesScreen,
  Reader: () => ReaderScreen,
  Scheme: () => SchemeScreen,
  Search: () => SearchScreen,
  Settings: () => SettingsScreen,
  Volumes: () => VolumesScreen,
};
const WITH_SCRIPT_TOGGLE = ['Search', 'Analyzer', 'Basics', 'Scheme', 'Favourites'];

/** Each tab's first screen, with its icon. */
const TABS = {
  Search: 'search',
  Library: 'book',
  Analyzer: 'git-branch',
  Basics: 'grid',
  More: 'menu',
};

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.screen },
};
const documentTitle = { formatter: () => strings.common.appName };

const renderHeader = (props) => <Header {...props} />;
const renderTabBar = (props) => <TabBar {...props} />;
const renderScriptToggle = () => <ScriptToggle />;
const guarded = ({ navigation, children }) => (
  <CrashGuard navigation={navigation}>{children}</CrashGuard>
);

function TabStack({ firstScreen }) {
  const isStill = useReducedMotion();
  const screenOptions = ({ route }) => ({
    title: strings.common.titles[route.name],
    header: renderHeader,
    headerMode: 'screen',
    headerRight: WITH_SCRIPT_TOGGLE.includes(route.name) ? renderScriptToggle : undefined,
    cardStyle: shared.fill,
    ...(isStill && { animation: 'none' }),
  });
  return (
    <Stack.Navigator
      initialRouteName={firstScreen}
      screenOptions={screenOptions}
      screenLayout={guarded}
    >
      {Object.entries(SCREENS).map(([name, getScreen]) => (
        <Stack.Screen key={name} name={name} getComponent={getScreen} />
      ))}
    </Stack.Navigator>
  );
}

function Navigation() {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={documentTitle}>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {Object.entries(TABS).map(([name, icon]) => (
          <Tabs.Screen
            key={name}
            name={`${name}Tab`}
            options={{ title: strings.common.titles[name], icon }}
          >
            {() => <TabStack firstScreen={name} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

export default function App() {
  const stage = useLaunch((state) => state.stage);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {stage === 'ready' ? <Navigation /> : stage !== 'opening' && <LaunchScreen />}
        <Toast />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.screen } });
