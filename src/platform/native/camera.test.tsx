import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import { cameraService } from './camera';

const mockPhotoOutput = { capturePhotoToFile: jest.fn() };

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  usePhotoOutput: () => mockPhotoOutput,
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

async function renderViewfinder() {
  const ref = createRef();
  await render(
    <cameraService.Viewfinder ref={ref} position="back" onReady={jest.fn()} onError={jest.fn()} />,
  );
  return ref.current;
}

test.each([true, false])('resolves the permission request to %s', async isGranted => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await cameraService.requestPermission()).toBe(isGranted);
});

test('returns the captured photo as a file URI', async () => {
  mockPhotoOutput.capturePhotoToFile.mockResolvedValue({ filePath: '/cache/photo.jpg' });
  const viewfinder = await renderViewfinder();

  expect(await viewfinder.capturePhoto()).toBe('file:///cache/photo.jpg');
});

test('rejects when the capture fails', async () => {
  mockPhotoOutput.capturePhotoToFile.mockRejectedValue(new Error('Session interrupted'));
  const viewfinder = await renderViewfinder();

  await expect(viewfinder.capturePhoto()).rejects.toThrow('Session interrupted');
});

test('releases the camera in the background', async () => {
  await renderViewfinder();
  const [, listener] = AppState.addEventListener.mock.lastCall;

  await act(() => listener('background'));

  expect(Camera.mock.lastCall[0].isActive).toBe(false);
});
