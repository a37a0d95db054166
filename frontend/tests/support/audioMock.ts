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

let isRecording = false;

export const mockRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(async () => undefined),
  record: jest.fn(() => (isRecording = true)),
  pause: jest.fn(() => (isRecording = false)),
  stop: jest.fn(async () => (isRecording = false)),
  getStatus: jest.fn(() => ({ isRecording, durationMillis: 134_000, metering: -30 })),
};

export const RecordingPresets = { HIGH_QUALITY: {} };
export const useAudioRecorder = () => mockRecorder;
export const getRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
