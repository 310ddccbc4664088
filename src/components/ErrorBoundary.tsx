import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** What to show after an error. Nothing, if left out. */
  fallback?: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  render() {
    return this.state.failed ? this.props.fallback?.(() => this.setState({ failed: false })) : this.props.children;
  }
}
