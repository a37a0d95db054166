import { StackActions, useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { uploadTemporaryFile } from '@/api/mediaUploads';
import { PhotoPermissionSheet } from '@/components/capture/PermissionDenied';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useMediaPicker } from '@/hooks/useMediaPicker';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { createStyles, spacing } from '@/styles/theme';
import { CoverAction, CoverLayout } from './CoverLayout';

/** Takes the place of CoverEditor until the recipe exists on the server. */
export function NewRecipeCover(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { control, getValues, setValue } = useRecipeFormContext();
  const photoKey = useWatch({ control, name: 'coverPhotoKey' });
  const photo = useMediaUri(photoKey);
  const picker = useMediaPicker(async (uri) => setValue('coverPhotoKey', await uploadTemporaryFile(uri)));

  function openPasteCapture(): void {
    navigation.dispatch(StackActions.replace('PasteCapture', { cookbookId: getValues('cookbookId') ?? undefined }));
  }

  const picture = (
    <View style={styles.picture}>
      {photoKey ? (
        <Image accessibilityLabel="Cover photo" source={photo.uri} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Icon name="color-palette-outline" size={36} color="primary" />
          <Text variant="caption" font="medium" color="primary" align="center">
            {"We'll paint it\nonce you save"}
          </Text>
        </>
      )}
    </View>
  );
  return (
    <CoverLayout picture={picture}>
      <CoverAction tone="primary" icon="clipboard-outline" label="Paste a recipe" onPress={openPasteCapture} />
      <CoverAction
        tone="accent"
        icon={photoKey ? 'brush-outline' : 'image-outline'}
        label={photoKey ? 'Back to a painting' : 'Use a photo'}
        isLoading={picker.pendingType !== null}
        onPress={() => (photoKey ? setValue('coverPhotoKey', null) : picker.openPicker('photo'))}
      />
      <PhotoPermissionSheet {...picker.permissionSheet} />
    </CoverLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    backgroundColor: colors.primarySoft,
  },
}));
