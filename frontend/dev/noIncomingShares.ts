import type { IncomingShares } from '@/services/incomingShares';

/** For the browser and Expo Go, which have no share extension. */
export const noIncomingShares: IncomingShares = { takeSharedText: () => null };
