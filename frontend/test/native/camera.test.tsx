import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { getRingerMode } from 'react-native-volume-manager';
import { CameraModal } from '@/components/photos/CameraModal';

const mockTakePicture = jest.fn(async () => ({ uri: 'file:///cache/shot.jpg' }));
let mockPermission;

jest.mock('expo-camera', () => ({
  CameraView: class extends require('react').Component {
    takePictureAsync = mockTakePicture;
    render = () => null;
  },
  useCameraPermissions: () => [mockPermission, jest.fn(), jest.fn()],
}));
jest.mock('react-native-volume-manager', () => ({
  getRingerMode: jest.fn(),
  RINGER_MODE: { silent: 0, vibrate: 1, normal: 2 },
}));

async function shoot(remaining = 4) {
  const handlers = { onShot: jest.fn(), onClose: jest.fn() };
  render(<CameraModal visible remaining={remaining} {...handlers} />);
  await act(async () => screen.UNSAFE_getByType(CameraView).props.onCameraReady());
  fireEvent.press(screen.getByLabelText('Take photo'));
  await waitFor(() => expect(handlers.onShot).toHaveBeenCalledWith('file:///cache/shot.jpg'));
  return handlers;
}

beforeEach(() => {
  mockPermission = { granted: true };
  getRingerMode.mockResolvedValue(2);
});

test('Acceptance 3: the flash, torch and shutter animation stay off, with no toggle', async () => {
  const { onClose } = await shoot();
  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    flash: 'off',
    enableTorch: false,
    animateShutter: false,
  });
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByLabelText('Take photo'),
    screen.getByRole('button', { name: 'Done' }),
  ]);
  expect(onClose).not.toHaveBeenCalled();
});

test.each([
  ['on', () => Promise.resolve(2), true],
  ['on vibrate', () => Promise.resolve(1), false],
  ['silent', () => Promise.resolve(0), false],
  ['unknown', () => Promise.reject(new Error('No ringer')), false],
])('the shutter follows a ringer that is %s', async (_, ringer, clicksOnAndroid) => {
  getRingerMode.mockImplementation(ringer);
  await shoot();
  expect(mockTakePicture).toHaveBeenLastCalledWith(
    expect.objectContaining({ shutterSound: Platform.OS === 'ios' || clicksOnAndroid }),
  );
});

test('the camera closes after the last photo that fits', async () => {
  expect((await shoot(1)).onClose).toHaveBeenCalled();
});

test('a denied camera points to the gallery and to settings', async () => {
  mockPermission = { granted: false, canAskAgain: false };
  render(<CameraModal visible remaining={4} onShot={jest.fn()} onClose={jest.fn()} />);
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeTruthy();
  expect(screen.getByText(/still choose photos from the gallery/)).toBeTruthy();
});
