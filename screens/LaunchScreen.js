import { StyleSheet } from 'react-native';
import Button from '../components/common/Button.js';
import Message from '../components/common/Message.js';
import Page from '../components/common/Page.js';
import WaitAnimation from '../components/frame/WaitAnimation';
import { launch, useLaunch } from '../state/launch.js';
import { strings } from '../strings/index.js';

const { common } = strings;

/** What shows when the databases do not open at once. */
export default function LaunchScreen() {
  const { stage, error } = useLaunch();
  return (
    <Page contentContainerStyle={styles.centred}>
      {stage === 'copying' && (
        <Message title={common.copying} hint={common.copyingHint}>
          <WaitAnimation />
        </Message>
      )}
      {stage === 'waitingForTab' && (
        <Message
          icon="browsers-outline"
          title={common.waitingForTab}
          hint={common.waitingForTabHint}
        />
      )}
      {stage === 'failed' && (
        <Message
          icon="alert-circle-outline"
          title={common.launchFailed}
          hint={`${common.launchFailedHint}\n\n${error.message}`}
        >
          <Button label={common.retry} onPress={launch} />
        </Message>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
