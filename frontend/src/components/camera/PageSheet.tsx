import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { moveItem } from '@/domain/editor/edits';
import { createStyles, radii, spacing } from '@/styles/theme';

interface PageSheetProps extends SheetStateProps {
  pageUris: string[];
  pageIndex: number;
  onRetake: () => void;
  onChange: (pageUris: string[]) => void;
}

export function PageSheet({ pageUris, pageIndex, onRetake, onChange, ...sheetProps }: PageSheetProps): ReactNode {
  const styles = useStyles();
  const actions: (ListRowProps | false)[] = [
    { icon: 'camera-outline', label: 'Retake', onPress: onRetake },
    pageIndex > 0 && {
      icon: 'arrow-back',
      label: 'Move earlier',
      onPress: () => onChange(moveItem(pageUris, pageIndex, -1)),
    },
    pageIndex < pageUris.length - 1 && {
      icon: 'arrow-forward',
      label: 'Move later',
      onPress: () => onChange(moveItem(pageUris, pageIndex, 1)),
    },
    {
      icon: 'trash-outline',
      label: 'Remove',
      isDestructive: true,
      onPress: () => onChange(pageUris.filter((_, index) => index !== pageIndex)),
    },
  ];
  return (
    <Sheet {...sheetProps} title={`Page ${pageIndex + 1}`}>
      <Image
        accessibilityLabel={`Photo of page ${pageIndex + 1}`}
        source={pageUris[pageIndex]}
        contentFit="contain"
        style={styles.photo}
      />
      <View style={styles.actions}>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              {...action}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { aspectRatio: 4 / 3, borderRadius: radii.field, backgroundColor: colors.chipBackground },
  actions: { marginHorizontal: -spacing.md },
}));
