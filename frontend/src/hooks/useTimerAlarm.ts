import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useEffect, useLayoutEffect } from 'react';
import { Vibration } from 'react-native';
import { PLAYBACK_AUDIO_MODE } from '@/capture/audioModes';
import { VIBRATION_PATTERN_MS } from '@/domain/timers/timer';
import { showToast } from '@/stores/toast';
import { useIsForeground } from './useIsForeground';

const CHIME = require('../../assets/timer_chime.wav');

/** On iOS, play throws when the audio session cannot be activated, as during a call. */
function playChime(player: AudioPlayer): void {
  player.loop = true;
  void player.seekTo(0);
  try {
    player.play();
  } catch {
    showToast("Couldn't play the timer's sound.");
  }
}

/** Returns the function that stops the alarm. */
function startAlarm(player: AudioPlayer): () => void {
  playChime(player);
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  return () => {
    player.pause();
    Vibration.cancel();
  };
}

/** Loops the chime and vibrates while isRinging is true. In the background the notification alerts instead. */
export function useTimerAlarm(isRinging: boolean): void {
  // By default, pause deactivates the iOS audio session, which a voice recording and read-aloud share.
  const player = useAudioPlayer(CHIME, { keepAudioSessionActive: true });
  const isActive = useIsForeground() && isRinging;
  // The mode is set once in advance, because on iOS setting it stops a voice recording in progress.
  useEffect(() => {
    void setAudioModeAsync(PLAYBACK_AUDIO_MODE);
  }, []);
  // On unmount a layout effect is cleaned up before useAudioPlayer releases the player.
  useLayoutEffect(() => (isActive ? startAlarm(player) : undefined), [isActive, player]);
}
