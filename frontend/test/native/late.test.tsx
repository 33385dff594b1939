import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PhotoViewer } from '@/components/photos/late';
// Compiled here, outside the test's time limit.
import '@/components/photos/PhotoViewer';

jest.mock('@/components/common/Icon', () => ({ Icon: () => null }));

test('a part that a browser fetches late opens on a phone too', async () => {
  const photos = [{ width: 4, height: 3 }];
  render(<PhotoViewer photos={photos} startAt={0} renderPhoto={() => <Text />} onClose={jest.fn()} />);
  expect(await screen.findByText('Photo 1 of 1', {}, { timeout: 30_000 })).toBeTruthy();
});
