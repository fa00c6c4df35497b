import { Component } from 'react';
import { strings } from '../../strings/index.js';
import Button from '../common/Button.js';
import Message from '../common/Message.js';
import Page from '../common/Page.js';

/** Keeps a fault in one screen from taking down the app, and shows a way back. */
export default class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    const { navigation, children } = this.props;
    if (!this.state.hasCrashed) return children;
    const { crashed, crashedHint, retry, back } = strings.common;
    return (
      <Page>
        <Message icon="alert-circle-outline" title={crashed} hint={crashedHint}>
          <Button label={retry} onPress={() => this.setState({ hasCrashed: false })} />
          {navigation.canGoBack() && (
            <Button tone="plain" label={back} onPress={navigation.goBack} />
          )}
        </Message>
      </Page>
    );
  }
}
