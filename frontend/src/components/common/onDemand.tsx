import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { lateCode } from '@/services/device/lateCode';
import { Sheet } from './Sheet';
import { EmptyState, Spinner } from './States';

export interface Waiting {
  failed: boolean;
  retry: () => void;
}

/**
 * A component whose code comes late. `StandIn` takes its place until then, and must leave a way out.
 * Unlike with `React.lazy`, a failure can be tried again and reaches nothing around it.
 */
export function onDemand<Props extends object>(
  fetchCode: () => Promise<ComponentType<Props>>,
  StandIn: ComponentType<NoInfer<Props> & Waiting>,
): (props: Props) => ReactElement {
  const { state, load } = lateCode(fetchCode);
  const retry = (): void => void load();
  return function OnDemand(props) {
    const { code: Part, failed } = useStore(state);
    useEffect(retry, []);
    return Part ? <Part {...props} /> : <StandIn {...props} failed={failed} retry={retry} />;
  };
}

export function NotHereYet({ failed, retry }: Waiting): ReactElement {
  if (!failed) return <Spinner />;
  return (
    <EmptyState
      icon="cloud-off"
      title="This has not been downloaded yet"
      hint="Check your connection. You can still write a report or call."
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}

/** Stands in for something that opens over a screen. */
export function waitingSheet(title: string): (props: Waiting & { onClose: () => void }) => ReactElement {
  return function WaitingSheet({ onClose, failed, retry }) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <NotHereYet failed={failed} retry={retry} />
      </Sheet>
    );
  };
}
