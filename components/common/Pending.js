import { ActivityIndicator, StyleSheet } from 'react-native';
import { strings } from '../../strings/index.js';
import { colors, space } from '../../theme.js';
import Button from './Button.js';
import Message from './Message.js';

/** Stands in for what useLoaded has not delivered: a spinner, or the error with Retry. */
export default function Pending({ error, retry }) {
  if (!error) {
    return (
      <ActivityIndicator
        size="large"
        color={colors.navy}
        aria-label={strings.common.loading}
        style={styles.spinner}
      />
    );
  }
  return (
    <Message icon="alert-circle-outline" title={strings.common.loadFailed} hint={error.message}>
      <Button label={strings.common.retry} onPress={retry} />
    </Message>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.wide } });
