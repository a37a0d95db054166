import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useEffect, useLayoutEffect } from 'react';
import { Vibration } from 'react-native';
import { VIBRATION_PATTERN_MS } from '@/domain/timers/timer';
import { useIsForeground } from './useIsForeground';

const CHIME = require('../../assets/timer_chime.wav');

/** Returns the function that stops the alarm. */
function startAlarm(player: AudioPlayer): () => void {
  player.loop = true;
  void player.seekTo(0);
  player.play();
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  return () => {
    player.pause();
    Vibration.cancel();
  };
}

/** Loops the chime and vibrates while isRinging is true. In the background the notification alerts instead. */
export function useTimerAlarm(isRinging: boolean): void {
  const player = useAudioPlayer(CHIME);
  const isActive = useIsForeground() && isRinging;
  // The mode is set once in advance, because on iOS setting it stops a voice recording in progress.
  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  }, []);
  // On unmount a layout effect is cleaned up before useAudioPlayer releases the player.
  useLayoutEffect(() => (isActive ? startAlarm(player) : undefined), [isActive, player]);
}
