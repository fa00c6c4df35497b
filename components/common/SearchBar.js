import { StyleSheet, View } from 'react-native';
import { page, space } from '../../theme.js';
import Field from './Field.js';

/** The search field that stays above a screen's list. */
export default function SearchBar({ style, ...fieldProps }) {
  return (
    <View style={[styles.bar, style]}>
      <Field icon="search" enterKeyHint="search" {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { ...page, paddingBottom: space.tight } });
