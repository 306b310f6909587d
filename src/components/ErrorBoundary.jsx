import { Component } from 'react';
import FullScreenState from './Ui/FullScreenState';

class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    return error ? (
      <FullScreenState
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
