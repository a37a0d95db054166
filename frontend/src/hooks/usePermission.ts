import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const permissionApis = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
};

export type PermissionName = keyof typeof permissionApis;

type PermissionState = 'pending' | 'granted' | 'denied';

/** Requests a permission on mount, and reads it again when the user returns from the system settings. */
export function usePermission(name: PermissionName): PermissionState {
  const { get, request } = permissionApis[name];
  const [state, setState] = useState<PermissionState>('pending');
  useEffect(() => {
    function applyResponse(response: Promise<PermissionResponse>): void {
      response.then(({ granted }) => setState(granted ? 'granted' : 'denied')).catch(() => setState('denied'));
    }
    applyResponse(request());
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && applyResponse(get()),
    );
    return () => subscription.remove();
  }, [get, request]);
  return state;
}
