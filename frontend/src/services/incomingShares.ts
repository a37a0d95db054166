import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

export interface IncomingShares {
  /** Returns the link or text that another app shared, once, or null. */
  takeSharedText(): string | null;
}

/** Requires the share extension of a development or release build. */
export const deviceIncomingShares: IncomingShares = {
  takeSharedText() {
    const payloads = getSharedPayloads();
    clearSharedPayloads();
    const payload =
      payloads.find(({ shareType }) => shareType === 'url') ?? payloads.find(({ shareType }) => shareType === 'text');
    return payload?.value ?? null;
  },
};
