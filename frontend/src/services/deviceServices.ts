import { unavailableBilling } from './billing';
import { createDeviceConnectivity } from './connectivity';
import { deviceFileSharing } from './fileSharing';
import type { Identity } from './identity';
import { deviceIncomingShares } from './incomingShares';
import { deviceMediaFiles } from './mediaFiles';
import type { Services } from './registry';
import { deviceTimerNotifications } from './timerNotifications';
import { deviceTokenStore } from './tokenStore';
import { deviceUploads } from './uploads';

export function createDeviceServices(apiBaseUrl: string, identity: Identity): Services {
  return {
    apiBaseUrl,
    billing: unavailableBilling,
    connectivity: createDeviceConnectivity(apiBaseUrl),
    fileSharing: deviceFileSharing,
    identity,
    incomingShares: deviceIncomingShares,
    mediaFiles: deviceMediaFiles,
    timerNotifications: deviceTimerNotifications,
    tokenStore: deviceTokenStore,
    uploads: deviceUploads,
  };
}
