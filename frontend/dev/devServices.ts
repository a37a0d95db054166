import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/registry';
import { browserConnectivity } from './browserConnectivity';
import { browserMediaFiles } from './browserMediaFiles';
import { browserSharing } from './browserSharing';
import { browserTimerNotifications } from './browserTimerNotifications';
import { browserTokenStore } from './browserTokenStore';
import { browserUploads } from './browserUploads';
import { fakeBilling } from './fakeBilling';
import { fakeIdentity } from './fakeIdentity';
import { noIncomingShares } from './noIncomingShares';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

const browserServices: Partial<Services> = {
  connectivity: browserConnectivity,
  incomingShares: noIncomingShares,
  mediaFiles: browserMediaFiles,
  sharing: browserSharing,
  timerNotifications: browserTimerNotifications,
  tokenStore: browserTokenStore,
  uploads: browserUploads,
};

export function createDevServices(): Services {
  const isBrowser = Platform.OS === 'web';
  // The API runs on the computer that serves the bundle.
  const apiHost = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return {
    ...createDeviceServices(`http://${apiHost}:${API_PORT}`, fakeIdentity),
    billing: fakeBilling,
    ...(isRunningInExpoGo() && { incomingShares: noIncomingShares }),
    ...(isBrowser && browserServices),
  };
}
