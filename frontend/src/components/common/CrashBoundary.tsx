import { SECOND } from '@campus/domain/rules/time';
import { Component, useEffect, type ReactNode } from 'react';
import { after } from '@/utils/after';

const RETRY_MS = 3 * SECOND;

interface Props {
  /** Stands in after a fault. With none, the part is left out and tried again by itself. */
  fallback?: (retry: () => void) => ReactNode;
  /** A change tries the children again. */
  resetKey?: unknown;
  children: ReactNode;
}

function RetrySoon({ retry }: { retry: () => void }): null {
  useEffect(() => after(RETRY_MS, retry), [retry]);
  return null;
}

/** Keeps a fault within one screen or part. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidUpdate(before: Props, { crashed }: { crashed: boolean }): void {
    if (crashed && before.resetKey !== this.props.resetKey) this.retry();
  }

  private readonly retry = (): void => this.setState({ crashed: false });

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return this.props.fallback?.(this.retry) ?? <RetrySoon retry={this.retry} />;
  }
}
