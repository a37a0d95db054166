import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';

/** The part of expo-camera that the app uses. */

export const mockTakePicture = jest.fn();

export const Camera = {
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
};

export function CameraView({ ref, onCameraReady }: { ref: Ref<unknown>; onCameraReady: () => void }) {
  const reportReady = useEffectEvent(onCameraReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
  return null;
}
