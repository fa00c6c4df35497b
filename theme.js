import { Platform } from 'react-native';
import { widthPercentageToDP } from 'react-native-responsive-screen';

export const colors = {
  screen: '#AFC1D0',
  header: '#6C8EBB',
  pill: '#4A6491',
  menu: '#2D4769',
  navy: '#1C3F60',
  card: '#FFFDEF',
  tile: '#D1E3F1',
  white: '#FFFFFF',
  ink: '#152039',
  word: '#333652',
  quiet: '#565D6E',
  accent: '#CE6857',
  accentSmall: '#BD462A',
  root: '#4C7031',
  grammar: '#003882',
  disabled: '#D9D9D9',
  track: '#DDDDDD',
  good: '#AFFFCA',
  middling: '#FBDC6A',
  bad: '#FFBCBC',
  danger: '#9C2F17',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

/** Font sizes at 100%. */
export const textSizes = { tiny: 11, small: 13, body: 15, title: 18, heading: 22, word: 30 };

/** The loaded fonts by face, for Latin and Cyrillic and for Devanagari. */
export const fonts = {
  regular: { latin: 'LatinMedium', devanagari: 'DevanagariRegular' },
  italic: { latin: 'LatinItalic', devanagari: 'DevanagariRegular' },
  bold: { latin: 'LatinBold', devanagari: 'DevanagariBold' },
  // An input has no runs. Phones fall back to their own Devanagari font; a browser may have none.
  input: Platform.OS === 'web' ? 'LatinMedium, DevanagariRegular' : 'LatinMedium',
};

/** Headers and tab labels grow no further than this. */
export const CHROME_SCALE_LIMIT = 1.2;

export const space = {
  tight: 4,
  small: 6,
  gap: 10,
  inset: Math.min(16, Math.max(10, widthPercentageToDP(3.5))),
  wide: 20,
};
export const radius = { chip: 5, pill: 8, block: 10 };
export const TOUCH_TARGET = 44;
export const MOTION_MS = 200;

export const shared = {
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centredText: { textAlign: 'center' },
  column: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  panel: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.block,
    borderTopRightRadius: radius.block,
  },
  shadow: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.25)' },
};

/** The content style of a screen's scroll view or list. */
export const page = { ...shared.column, padding: space.gap, gap: space.gap };
