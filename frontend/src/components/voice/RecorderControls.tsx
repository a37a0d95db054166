import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useBottomPadding } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import type { VoiceRecorder } from '@/hooks/useVoiceRecorder';
import { spacing } from '@/styles/theme';

const MAIN_BUTTON_SIZE = 80;
const SIDE_BUTTON_SIZE = 56;

interface Control {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface RecorderControlsProps {
  recorder: VoiceRecorder;
  isSubmitting: boolean;
  onStartOver: () => void;
  onSubmit: (uri: string) => void;
}

/** Returns the left, main and right control. */
function getControls({ recorder, onStartOver, onSubmit }: RecorderControlsProps): (Control | null)[] {
  const { phase, durationMs, uri } = recorder;
  if (phase === 'idle' || (phase === 'starting' && durationMs === 0)) {
    return [null, { icon: 'mic', label: 'Record', onPress: recorder.record }, null];
  }
  const startOver: Control = { icon: 'trash-outline', label: 'Start over', onPress: onStartOver };
  if (uri) return [startOver, { icon: 'checkmark', label: 'Use recording', onPress: () => onSubmit(uri) }, null];
  return [
    startOver,
    { icon: 'stop', label: 'Finish', onPress: recorder.finish },
    phase === 'paused'
      ? { icon: 'mic-outline', label: 'Resume', onPress: recorder.record }
      : { icon: 'pause', label: 'Pause', onPress: recorder.pause },
  ];
}

function ControlButton({ icon, label, isMain, ...props }: Control & { isMain: boolean; disabled: boolean }): ReactNode {
  return (
    <>
      <View style={styles.buttonFrame}>
        <IconButton
          {...props}
          icon={icon}
          accessibilityLabel={label}
          variant={isMain ? 'primary' : 'outline'}
          hasShadow={isMain}
          // The size prop sets the icon, and the style enlarges the circle around it.
          size={isMain ? 64 : 48}
          style={isMain ? styles.mainButton : styles.sideButton}
        />
      </View>
      <Text aria-hidden variant="small" font="semibold" color={isMain ? 'text' : 'textMuted'} align="center">
        {label}
      </Text>
    </>
  );
}

export function RecorderControls(props: RecorderControlsProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const { phase } = props.recorder;
  const isBusy = props.isSubmitting || phase === 'starting' || phase === 'stopping';
  return (
    <View style={[styles.controls, { paddingBottom }]}>
      {getControls(props).map((control, index) => (
        <View key={index} style={styles.column}>
          {control && <ControlButton {...control} isMain={index === 1} disabled={isBusy} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  buttonFrame: { height: MAIN_BUTTON_SIZE, justifyContent: 'center' },
  mainButton: { width: MAIN_BUTTON_SIZE, height: MAIN_BUTTON_SIZE },
  sideButton: { width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE },
});
