import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Cover as CoverData, Recipe } from '@/api/generated';
import { PhotoPermissionSheet } from '@/components/capture/PermissionDenied';
import { Banner } from '@/components/common/Banner';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Cover } from '@/components/recipe/Cover';
import {
  useCoverStatus,
  useRegenerateCover,
  useRemoveCoverPhoto,
  useRetryCover,
  useSetCoverPhoto,
} from '@/hooks/useCover';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaPicker } from '@/hooks/useMediaPicker';
import { radii, spacing } from '@/styles/theme';
import { CoverAction, CoverLayout } from './CoverLayout';
import { DishPickerSheet } from './DishPickerSheet';

interface PaintingProps {
  recipeId: string;
  cover: CoverData;
  /** Undefined until the server has reported it. */
  regenerationsLeft: number | undefined;
}

function PaintingAction({ recipeId, cover, regenerationsLeft }: PaintingProps): ReactNode {
  const regeneration = useRegenerateCover(recipeId);
  const retry = useRetryCover(recipeId);
  const photoRemoval = useRemoveCoverPhoto(recipeId);
  const props = {
    tone: 'primary',
    icon: 'brush-outline',
    isLoading: regeneration.isPending || retry.isPending || photoRemoval.isPending,
    disabled: cover.state === 'generating',
  } as const;

  if (cover.kind === 'photo')
    return <CoverAction {...props} label="Back to a painting" onPress={photoRemoval.mutate} />;
  if (cover.state === 'failed') {
    return <CoverAction {...props} icon="refresh" label="Try again" detail="Painting failed" onPress={retry.mutate} />;
  }
  return (
    <CoverAction
      {...props}
      label="Regenerate"
      detail={regenerationsLeft === undefined ? undefined : `${regenerationsLeft || 'None'} left today`}
      disabled={props.disabled || regenerationsLeft === 0}
      onPress={() => regeneration.mutate({})}
    />
  );
}

function DishPickerButton({ recipeId, cover, regenerationsLeft }: PaintingProps): ReactNode {
  const isOnline = useIsOnline();
  const regeneration = useRegenerateCover(recipeId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isAvailable = isOnline && cover.state !== 'generating' && regenerationsLeft !== 0;
  return (
    <>
      <Touchable
        accessibilityLabel="Not the right dish?"
        hitSlop={spacing.sm}
        disabled={!isAvailable || regeneration.isPending}
        onPress={() => setIsPickerOpen(true)}
        style={styles.dishButton}
      >
        <Text variant="small" font="semibold" color="primary" align="center">
          Not the right dish?
        </Text>
      </Touchable>
      <DishPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        cover={cover}
        onSelect={(dishFormId) => {
          setIsPickerOpen(false);
          regeneration.mutate({ dish_form: dishFormId });
        }}
      />
    </>
  );
}

/** The cover of a draft or a saved recipe. Its actions apply at once, since a cover is not part of a revision. */
export function CoverEditor({ recipe }: { recipe: Recipe }): ReactNode {
  const status = useCoverStatus(recipe.id);
  const photoChange = useSetCoverPhoto(recipe.id);
  const picker = useMediaPicker((uri) => photoChange.mutate(uri));
  const { cover } = status ?? recipe;
  const paintingProps = { recipeId: recipe.id, cover, regenerationsLeft: status?.regenerations_left };
  const picture = <Cover title={recipe.content.title} cover={cover} size="card" style={StyleSheet.absoluteFill} />;
  return (
    <>
      <CoverLayout picture={picture}>
        <PaintingAction {...paintingProps} />
        <CoverAction
          tone="accent"
          icon="image-outline"
          label={cover.kind === 'photo' ? 'Change photo' : 'Use a photo'}
          isLoading={picker.pendingType !== null || photoChange.isPending}
          onPress={() => picker.openPicker('photo')}
        />
        {cover.kind === 'generated' && <DishPickerButton {...paintingProps} />}
      </CoverLayout>
      {status?.regenerations_left === 0 && cover.kind === 'generated' && (
        <Banner
          icon="brush-outline"
          title="No more paintings for this recipe today"
          message="Try again tomorrow, or use a photo."
        />
      )}
      <PhotoPermissionSheet {...picker.permissionSheet} />
    </>
  );
}

const styles = StyleSheet.create({ dishButton: { paddingVertical: spacing.xs, borderRadius: radii.pill } });
