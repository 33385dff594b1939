import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, renderHook, screen, waitFor, act } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as ImagePicker from 'expo-image-picker';
import { HelpButton } from '@/components/home/HelpButton';
import { AccountContext } from '@/hooks/account/useAccount';
import { OrgContext } from '@/hooks/organizations/useOrgs';
import { useReportDraft } from '@/hooks/reports/useReportDraft';
import { createQueryClient } from '@/services/api/serverCache';
import { draftsOf, emptyDraft } from '@/services/drafts/draft';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(async () => null) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('@/services/media/photoFiles', () => ({ photoFiles: () => ({ keep: async () => {} }) }));

const ORG = { id: 'org', name: 'North Campus' };

beforeEach(() => jest.useFakeTimers());

async function openFormAfterKill(userId) {
  const left = { ...emptyDraft(ORG), text: 'Leak', editedAt: Date.now() };
  await draftsOf(userId).set(left.id, left);
  const client = createQueryClient();
  client.setQueryData(['orgs'], [ORG]);
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>
      <AccountContext value={{ user: { id: userId } }}>
        <OrgContext value={ORG}>{children}</OrgContext>
      </AccountContext>
    </QueryClientProvider>
  );
  return renderHook(() => useReportDraft(undefined), { wrapper }).result;
}

test('after a kill the draft is only offered', async () => {
  const form = await openFormAfterKill('first');
  await waitFor(() => expect(form.current).toMatchObject({ draft: { text: '' }, offered: { text: 'Leak' } }));
});

test('after a kill behind the gallery the draft is back, with the chosen photo', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///picked.jpg' }] });
  const form = await openFormAfterKill('second');
  await waitFor(() => expect(form.current.draft).toMatchObject({ text: 'Leak', photoNames: [expect.any(String)] }));
});

test('the help button is felt when the hold starts and ends, and a screen reader asks instead', () => {
  const [onHeld, onAsk] = [jest.fn(), jest.fn()];
  render(<HelpButton {...{ onHeld, onAsk }} onHoldChange={() => {}} />);
  fireEvent(screen.getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(onAsk).toHaveBeenCalledTimes(1);

  fireEvent(screen.getByRole('button'), 'pressIn', { nativeEvent: { pageX: 100, pageY: 300 } });
  act(() => jest.advanceTimersByTime(900));
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(onHeld).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(100));
  expect(onHeld).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});
