import { Component, type ReactNode } from 'react';
import { Screen } from './Screen';
import { EmptyState } from './States';

/** A fault in one screen must not leave a blank app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="error-outline"
          title="Something went wrong"
          hint="Your drafts and unsent reports are safe."
          action={{ label: 'Start again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
