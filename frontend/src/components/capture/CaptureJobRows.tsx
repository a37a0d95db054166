import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useCaptures } from '@/hooks/useCaptures';
import { spacing } from '@/styles/theme';
import { CaptureRow } from './CaptureRow';

const COLLAPSED_ROW_COUNT = 3;

/** With cookbookId, it shows only the captures that began in that cookbook. Renders nothing without captures. */
export function CaptureJobRows({ cookbookId }: { cookbookId?: string }): ReactNode {
  const captures = useCaptures().filter((capture) => !cookbookId || capture.cookbookId === cookbookId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (captures.length === 0) return null;

  const overflowCount = captures.length - COLLAPSED_ROW_COUNT;
  return (
    <View style={styles.list}>
      {captures.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((capture) => (
        <CaptureRow key={capture.id} capture={capture} />
      ))}
      {overflowCount > 0 && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show ${overflowCount} more`}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
