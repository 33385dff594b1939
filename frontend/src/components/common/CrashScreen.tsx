import type { ReactElement } from 'react';
import { Screen } from './Screen';
import { EmptyState } from './States';

export function CrashScreen({ onRetry, onBack }: { onRetry: () => void; onBack?: () => void }): ReactElement {
  return (
    <Screen title="Campus Safety" onBack={onBack}>
      <EmptyState
        icon="error-outline"
        title="Something went wrong"
        hint="Your drafts and unsent reports are safe."
        action={{ label: 'Start again', onPress: onRetry }}
      />
    </Screen>
  );
}
