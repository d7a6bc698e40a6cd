import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { App } from '../../App';

jest.mock('expo-sqlite', () => require('../support/expoSqliteOnNode'));
jest.mock('expo-crypto', () => ({ getRandomValues: bytes => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

// The app keeps timers for sync and the end of the trial, which would outlive the tests.
jest.useFakeTimers();

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

it('saves a recipe to SQLite and opens it', async () => {
  render(<App />);
  await press('Add recipe');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Lemon Rice');
  fireEvent.changeText(screen.getByLabelText('Ingredient 1'), '1 cup rice\n1 lemon');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Lemon Rice' })).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

it('offers the photo library when the camera is denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { uri: 'file:///page.jpg', fileName: 'page.jpg', width: 3000, height: 4000 },
      { uri: 'file:///wall.jpg', fileName: 'wall.jpg', width: 12_000, height: 9000 },
    ],
  });
  render(<App />);
  await press('Import', 'tab');
  await press('Image');
  await press('Take photo');
  expect(await screen.findByText('The app may not use the camera')).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();

  await press('Photo library');
  expect(await screen.findByText('Image 1')).toBeOnTheScreen();
  expect(screen.getByText(/wall\.jpg is over 100 megapixels/)).toBeOnTheScreen();
});
