import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AccountContext } from '@/hooks/account/useAccount';
import { WhileClosed } from '@/screens/settings/WhileClosed';
import { changePreferences } from '@/store/sessionStore';

jest.mock('@/store/sessionStore', () => ({ changePreferences: jest.fn() }));

async function show(role, { mailEnabled = true, preferences = {} } = {}) {
  const client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } } });
  client.setQueryData(['orgs'], [{ id: 'org', role }]);
  client.setQueryData(['config'], { mailEnabled });
  const account = { user: { email: 'a@example.edu' }, preferences: { notifications: 'all', ...preferences } };
  render(
    <QueryClientProvider client={client}>
      <AccountContext value={account}>
        <WhileClosed />
      </AccountContext>
    </QueryClientProvider>,
  );
  // The icons load their font.
  await act(async () => {});
}

const onDuty = () => screen.queryByRole('switch', { name: /On duty/ });

test('a reporter is told what this system allows, and is promised no mail by a server that sends none', async () => {
  await show('reporter', { mailEnabled: false });
  expect(screen.getByText(Platform.select({ ios: /wait until you open the app/, android: /30 minutes/ }))).toBeTruthy();
  expect([onDuty(), screen.queryByText(/mail/i)]).toEqual([null, null]);
});

test('staff can go on duty on Android alone, and are warned there when reports are muted', async () => {
  await show('facilities', { preferences: { onDuty: true, notifications: 'urgent' } });
  if (Platform.OS === 'ios') return expect(onDuty()).toBeNull();
  expect(screen.getByText(/New reports will not notify you/)).toBeTruthy();
  fireEvent.press(onDuty());
  expect(changePreferences).toHaveBeenCalledWith({ onDuty: false });
});
