/** The part of expo-audio that the app uses. */

export const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

export const createAudioPlayer = () => mockPlayer;
export const useAudioPlayer = () => mockPlayer;
export const useAudioPlayerStatus = () => ({ playing: false, currentTime: 0, duration: 0, isLoaded: true });
export const setAudioModeAsync = jest.fn(async () => undefined);
