import { Component } from 'react';
import ErrorState from '../components/ui/ErrorState';

/** Keeps a fault inside its screen, so that the header and the tabs still work. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  retry = () => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return <ErrorState error={{ code: 'unexpected' }} onRetry={this.retry} />;
  }
}
