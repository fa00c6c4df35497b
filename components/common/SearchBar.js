import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { page, space } from '../../theme.js';
import Field from './Field.js';

/** The search field that stays above a screen's list. */
function SearchBar({ style, ...fieldProps }) {
  return (
    <View style={[styles.bar, style]}>
      <Field icon="search" enterKeyHint="search" {...fieldProps} />
    </View>
  );
}

export default memo(SearchBar);

const styles = StyleSheet.create({ bar: { ...page, paddingBottom: space.tight } });
