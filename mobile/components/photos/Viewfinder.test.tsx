import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { startTranslations, t } from '@/locales';
import { Viewfinder } from './Viewfinder';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: 'file:///steer.jpg' });
    render = () => null;
  },
}));

function openCamera(granted) {
  startTranslations('en');
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const photo = { capture: jest.fn((getUri) => getUri()), noteNoCamera: jest.fn() };
  const onClose = jest.fn();
  render(<Viewfinder photo={photo} onClose={onClose} />);
  return { photo, onClose };
}

test('a refused camera says so and goes back to the form', async () => {
  const { photo, onClose } = openCamera(false);
  await waitFor(() => expect(onClose).toHaveBeenCalled(), { timeout: 30_000 });
  expect(photo.noteNoCamera).toHaveBeenCalled();
  expect(photo.capture).not.toHaveBeenCalled();
});

test('an allowed camera hands over its picture and closes', async () => {
  const { photo, onClose } = openCamera(true);
  fireEvent.press(await screen.findByRole('button', { name: t('photos.shoot') }, { timeout: 30_000 }));
  expect(await photo.capture.mock.results[0].value).toBe('file:///steer.jpg');
  expect(onClose).toHaveBeenCalled();
});
