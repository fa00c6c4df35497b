import { ScrollView } from 'react-native';
import { page } from '../../theme.js';

/** The props that make a scroll view or list a screen's centred column, clear of the keyboard. */
export const pageProps = {
  contentContainerStyle: page,
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
};

export default function Page(scrollProps) {
  return <ScrollView {...pageProps} {...scrollProps} />;
}
