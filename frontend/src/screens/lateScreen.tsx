import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { NotHereYet, onDemand, type Waiting } from '@/components/common/onDemand';
import { Screen } from '@/components/common/Screen';
import { useGoBack } from '@/hooks/device/useGoBack';

/** A screen whose code comes late. Until then it has its title and its way back. */
export function lateScreen<Props extends object>(
  title: string,
  fetchCode: () => Promise<ComponentType<Props>>,
): (props: Props) => ReactElement {
  return onDemand(fetchCode, function WaitingScreen({ failed, retry }: Waiting) {
    const goBack = useGoBack();
    const isTab = useNavigation().getState()?.type === 'tab';
    return (
      <Screen title={title} onBack={isTab ? undefined : goBack}>
        <NotHereYet failed={failed} retry={retry} />
      </Screen>
    );
  });
}
