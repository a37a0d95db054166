import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAYBACK_AUDIO_MODE } from '@/capture/audioModes';
import { ProgressBar } from '@/components/capture/ProgressBar';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { formatElapsedClock } from '@/domain/capture/recording';
import { spacing } from '@/styles/theme';

const SKIP_SECONDS = 10;
/** Playback can stop this far short of the reported duration. */
const END_TOLERANCE_SECONDS = 0.2;

export function AudioPlayer({ uri }: { uri: string }): ReactNode {
  const player = useAudioPlayer(uri, { updateInterval: 200 });
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  const hasDuration = Number.isFinite(duration) && duration > 0;

  async function startPlayback(): Promise<void> {
    await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
    if (hasDuration && currentTime >= duration - END_TOLERANCE_SECONDS) await player.seekTo(0);
    player.play();
  }

  function seekBy(offsetSeconds: number): void {
    void player.seekTo(Math.max(0, Math.min(currentTime + offsetSeconds, hasDuration ? duration : Infinity)));
  }

  return (
    <Card style={styles.card}>
      <ProgressBar accessibilityLabel="Playback" fraction={hasDuration ? currentTime / duration : 0} />
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.time}>
          {formatElapsedClock(currentTime * 1000)}
        </Text>
        <IconButton
          icon="play-back"
          variant="text"
          accessibilityLabel={`Back ${SKIP_SECONDS} seconds`}
          onPress={() => seekBy(-SKIP_SECONDS)}
        />
        <IconButton
          icon={playing ? 'pause' : 'play'}
          variant="primary"
          size={56}
          accessibilityLabel={playing ? 'Pause playback' : 'Play'}
          onPress={playing ? () => player.pause() : startPlayback}
        />
        <IconButton
          icon="play-forward"
          variant="text"
          accessibilityLabel={`Forward ${SKIP_SECONDS} seconds`}
          onPress={() => seekBy(SKIP_SECONDS)}
        />
        <Text variant="caption" color="textMuted" align="right" style={styles.time}>
          {hasDuration && formatElapsedClock(duration * 1000)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flex: 1, alignSelf: 'flex-start', fontVariant: ['tabular-nums'] },
});
