import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes } from '@/styles/theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  /** Defaults to label. */
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const clearButton = (
    <IconButton
      icon="close-circle"
      variant="mutedText"
      size={28}
      accessibilityLabel="Clear search"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.placeholder ?? props.label}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && clearButton}
      frameStyle={styles.frame}
    />
  );
}

const styles = StyleSheet.create({ frame: { minHeight: sizes.touchTarget, borderRadius: radii.pill } });
