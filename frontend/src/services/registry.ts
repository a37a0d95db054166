import type { BillingService } from './billing';
import type { Connectivity } from './connectivity';
import type { Identity } from './identity';
import type { IncomingShares } from './incomingShares';
import type { MediaFiles } from './mediaFiles';
import type { Sharing } from './sharing';
import type { TimerNotifications } from './timerNotifications';
import type { TokenStore } from './tokenStore';
import type { Uploads } from './uploads';

/** The capabilities that an entry point hands to createApp. */
export interface Services {
  apiBaseUrl: string;
  billing: BillingService;
  connectivity: Connectivity;
  identity: Identity;
  incomingShares: IncomingShares;
  mediaFiles: MediaFiles;
  sharing: Sharing;
  timerNotifications: TimerNotifications;
  tokenStore: TokenStore;
  uploads: Uploads;
}

let registeredServices: Services | undefined;

export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices was called before registerServices');
  return registeredServices;
}
