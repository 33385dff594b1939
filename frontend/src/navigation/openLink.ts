import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
  StackActions,
} from '@react-navigation/native';
import type { StackParams, TabParams } from '@/config/screens';
import { linking } from './linking';

export const navigation = createNavigationContainerRef<StackParams>();

const idOf = ({ params }: { params?: object }): string | undefined => (params as { id?: string } | undefined)?.id;

/** Follows a notice. What it leads to opens over the present screen, so that Back finds that screen as it was. */
export function openLink(link: string): void {
  const state = getStateFromPath(link, linking.config);
  const target = state?.routes.at(-1);
  const present = navigation.getRootState()?.routes.at(-1);
  if (!state || !target || !present) return;

  const push = (name: string, params?: object): void => {
    if (name !== present.name || idOf({ params }) !== idOf(present))
      navigation.dispatch(StackActions.push(name, params));
  };
  if (target.name !== 'Tabs') return push(target.name, target.params);

  // Going to a tab would close every screen that is open over the tabs.
  if (present.name !== 'Tabs') {
    const tab = target.state?.routes.at(-1);
    const { section, id } = (tab?.params as TabParams['Console']) ?? {};
    if (section === 'reports') return push('DeskReport', { id });
    if (tab?.name === 'Home') return;
  }
  const action = getActionFromState(state, linking.config);
  if (action) navigation.dispatch(action);
}
