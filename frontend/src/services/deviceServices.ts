import { unavailableBilling } from './billing';
import { createDeviceConnectivity } from './connectivity';
import type { Identity } from './identity';
import { deviceIncomingShares } from './incomingShares';
import { deviceMediaFiles } from './mediaFiles';
import type { Services } from './registry';
import { deviceSharing } from './sharing';
import { deviceTimerNotifications } from './timerNotifications';
import { deviceTokenStore } from './tokenStore';
import { deviceUploads } from './uploads';

export function createDeviceServices(apiBaseUrl: string, identity: Identity): Services {
  return {
    apiBaseUrl,
    billing: unavailableBilling,
    connectivity: createDeviceConnectivity(apiBaseUrl),
    identity,
    incomingShares: deviceIncomingShares,
    mediaFiles: deviceMediaFiles,
    sharing: deviceSharing,
    timerNotifications: deviceTimerNotifications,
    tokenStore: deviceTokenStore,
    uploads: deviceUploads,
  };
}
