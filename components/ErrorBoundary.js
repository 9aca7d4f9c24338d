import { Component } from 'react';
import { Translation } from 'react-i18next';
import Button from './Button';
import Trouble from './Trouble';

/** Catches a crash while drawing, and starts the screens afresh on request. */
export default class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <Trouble title={t('trouble.crashTitle')} help={t('trouble.crashHelp')}>
            <Button
              title={t('trouble.restart')}
              onPress={() => this.setState({ hasCrashed: false })}
            />
          </Trouble>
        )}
      </Translation>
    );
  }
}
