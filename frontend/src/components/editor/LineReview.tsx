import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@/api/generated';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ImageStrip } from '@/components/original/ImageStrip';
import { useOpenOriginal } from '@/hooks/useOpenOriginal';
import { radii, sizes, spacing } from '@/styles/theme';
import { ReviewNotice } from './ReviewNotice';

interface LineReviewProps {
  draft: Recipe;
  lineId: string;
  lineLabel: string;
  onConfirm: () => void;
}

/** The flag of a doubtful ingredient, with the part of the image that it was read from. */
export function LineReview({ draft, lineId, lineLabel, onConfirm }: LineReviewProps): ReactNode {
  const openOriginal = useOpenOriginal(draft);
  const region = draft.review?.flagged_ingredients.find((flag) => flag.ingredient_id === lineId)?.source_region;
  const page = region && draft.original_media[region.page_index];
  return (
    <View style={styles.review}>
      {page && <ImageStrip mediaKey={page.key} region={region} accessibilityLabel={`${lineLabel} in the original`} />}
      <View style={styles.row}>
        <ReviewNotice text="Check this amount" />
        <View style={styles.actions}>
          {openOriginal && (
            <Touchable
              accessibilityLabel="See original"
              onPress={() => openOriginal(region?.page_index)}
              style={styles.link}
            >
              <Text variant="small" font="semibold" color="accentText" style={styles.linkText}>
                See original
              </Text>
            </Touchable>
          )}
          <IconButton
            icon="checkmark"
            variant="accent"
            size={28}
            accessibilityLabel={`${lineLabel} is right`}
            onPress={onConfirm}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  actions: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  link: { alignSelf: 'stretch', justifyContent: 'center', paddingRight: spacing.md, borderRadius: radii.thumbnail },
  linkText: { textDecorationLine: 'underline' },
});
