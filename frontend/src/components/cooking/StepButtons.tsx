import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';

interface StepButtonsProps {
  stepCount: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  onDone: () => void;
}

export function StepButtons({ stepCount, pageIndex, onPageChange, onDone }: StepButtonsProps): ReactNode {
  return (
    <>
      {stepCount > 0 && (
        <Button
          label="Back"
          accessibilityLabel="Back one step"
          icon="arrow-back"
          variant="heroSecondary"
          disabled={pageIndex === 0}
          onPress={() => onPageChange(pageIndex - 1)}
          style={styles.back}
        />
      )}
      {pageIndex < stepCount ? (
        <Button
          label={pageIndex === stepCount - 1 ? 'Finish' : 'Next step'}
          trailingIcon="arrow-forward"
          variant="heroPrimary"
          onPress={() => onPageChange(pageIndex + 1)}
          style={styles.forward}
        />
      ) : (
        <Button label="Done" icon="checkmark" variant="heroPrimary" onPress={onDone} style={styles.forward} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ back: { minWidth: '34%' }, forward: { flex: 1 } });
