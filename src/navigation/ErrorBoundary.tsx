import {Component, type ReactNode} from 'react';
import {EmptyState} from '../components';
import {StandalonePage} from './StandalonePage';

interface State {
  hasError: boolean;
}

/**
 * Replaces the screens after a render error. An uncaught one would end the process, and with it
 * the recorder and the upload queue, which live outside React.
 */
export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StandalonePage>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="This screen ran into a problem"
          message="Nothing is lost. If you’re on a ride, it’s still recording."
          action={{
            label: 'Back to Today',
            onPress: () => this.setState({hasError: false}),
          }}
        />
      </StandalonePage>
    );
  }
}
