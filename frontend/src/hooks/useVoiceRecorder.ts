import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { PLAYBACK_AUDIO_MODE, RECORDING_AUDIO_MODE } from '@/capture/audioModes';
import { LEVEL_HISTORY_LENGTH, MAX_RECORDING_MS, normalizeLevel } from '@/domain/capture/recording';
import { showToast } from '@/stores/toast';

const METER_INTERVAL_MS = 100;
/** Stopping takes a moment, and the server refuses a recording that is over the limit. */
const STOP_MARGIN_MS = 500;

export type RecorderPhase = 'idle' | 'starting' | 'recording' | 'paused' | 'stopping' | 'finished';

interface RecorderState {
  phase: RecorderPhase;
  durationMs: number;
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[];
  /** Set in the phase "finished". */
  uri: string | null;
}

export interface VoiceRecorder extends RecorderState {
  /** Starts or resumes. */
  record: () => void;
  pause: () => void;
  finish: () => void;
  discard: () => void;
}

const INITIAL_STATE: RecorderState = { phase: 'idle', durationMs: 0, levels: [], uri: null };

export function useVoiceRecorder(): VoiceRecorder {
  const recorder = useAudioRecorder({ ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, isMeteringEnabled: true });
  const [state, setState] = useState(INITIAL_STATE);
  const { phase } = state;

  function updateState(changes: Partial<RecorderState>): void {
    setState((current) => ({ ...current, ...changes }));
  }

  async function record(): Promise<void> {
    updateState({ phase: 'starting' });
    try {
      await setAudioModeAsync(RECORDING_AUDIO_MODE);
      if (phase === 'idle') await recorder.prepareToRecordAsync();
      recorder.record();
      updateState({ phase: 'recording' });
    } catch {
      updateState({ phase });
      showToast("Couldn't use the microphone. A call or another app may be using it.");
    }
  }

  function pause(): void {
    if (phase !== 'recording') return;
    if (recorder.getStatus().isRecording) recorder.pause();
    updateState({ phase: 'paused' });
  }

  async function stopRecorder(keepsRecording: boolean): Promise<void> {
    updateState({ phase: 'stopping' });
    try {
      if (phase !== 'finished') await recorder.stop();
      await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
      updateState(keepsRecording ? { phase: 'finished', uri: recorder.uri } : INITIAL_STATE);
    } catch {
      updateState(INITIAL_STATE);
      if (keepsRecording) showToast("That recording didn't work. Try again.");
    }
  }

  // expo-audio pauses for a call and in the background, and afterwards resumes even a recorder that the user paused.
  const pollRecorder = useEffectEvent(() => {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    if (phase === 'paused') {
      if (isRecording) recorder.pause();
    } else if (!isRecording || AppState.currentState === 'background') {
      pause();
    } else {
      const levels = [...state.levels, normalizeLevel(metering)].slice(-LEVEL_HISTORY_LENGTH);
      updateState({ durationMs: durationMillis, levels });
      if (durationMillis >= MAX_RECORDING_MS - STOP_MARGIN_MS) void stopRecorder(true);
    }
  });

  useEffect(() => {
    if (phase !== 'recording' && phase !== 'paused') return;
    const interval = setInterval(() => pollRecorder(), METER_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => pollRecorder());
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [phase]);
  useEffect(() => () => void setAudioModeAsync(PLAYBACK_AUDIO_MODE), []);

  return { ...state, record, pause, finish: () => stopRecorder(true), discard: () => stopRecorder(false) };
}
