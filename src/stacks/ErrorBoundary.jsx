import { Component } from 'react';
import ScreenFailure from '../screens/recovery/ScreenFailure';

/** Replaces children that throw with the recovery screen. A retry mounts them again, at their first route. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ScreenFailure onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
