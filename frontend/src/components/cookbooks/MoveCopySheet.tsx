import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '@/api/errors';
import type { Cookbook } from '@/api/generated';
import { Banner, OfflineBanner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { SelectionMark } from '@/components/common/SelectionMark';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useCookbook, useCookbooks } from '@/hooks/useCookbooks';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useRecipeTransfer, type TransferMode } from '@/hooks/useRecipeTransfer';
import { useUserId } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { radii, sizes, spacing } from '@/styles/theme';
import { CookbookFormSheet } from './CookbookFormSheet';
import { CookbookRow } from './CookbookRow';
import { Segments } from './Segments';
import { ShareOriginalSheet } from './ShareOriginalSheet';

const MODE_OPTIONS: { value: TransferMode; label: string }[] = [
  { value: 'move', label: 'Move' },
  { value: 'copy', label: 'Copy' },
];

const MODE_TEXTS = {
  move: {
    action: 'Move recipe',
    result: 'Moved to',
    explanation: 'It leaves its current cookbook. Earlier versions stay private to the people there.',
  },
  copy: { action: 'Copy recipe', result: 'Copied to', explanation: 'The copy starts a history of its own.' },
};

interface DestinationListProps {
  sourceId: string | null;
  selectedId: string | undefined;
  onSelect: (cookbook: Cookbook) => void;
  onCreate: () => void;
}

function DestinationList({ sourceId, selectedId, onSelect, onCreate }: DestinationListProps): ReactNode {
  const cookbooks = useCookbooks().filter(({ id }) => id !== sourceId);
  return (
    <View style={styles.list}>
      {cookbooks.map((cookbook) => (
        <CookbookRow
          key={cookbook.id}
          cookbook={cookbook}
          role="radio"
          aria-checked={cookbook.id === selectedId}
          trailing={<SelectionMark isSelected={cookbook.id === selectedId} />}
          onPress={() => onSelect(cookbook)}
          style={styles.row}
        />
      ))}
      <ListRow
        label="New cookbook"
        leading={<IconBadge icon="add" size={sizes.touchTarget} />}
        trailing={null}
        onPress={onCreate}
        style={styles.row}
      />
    </View>
  );
}

/** Any member copies a recipe. Only the person who added it moves it. */
export function MoveCopySheet({ isOpen, onClose, recipe }: SheetStateProps & { recipe: LocalRecipe }): ReactNode {
  const isOnline = useIsOnline();
  const canMove = useUserId() === recipe.created_by;
  const transfer = useRecipeTransfer(recipe.id);
  const [mode, setMode] = useState<TransferMode>(canMove ? 'move' : 'copy');
  const [step, setStep] = useState<'destination' | 'newCookbook' | 'original'>('destination');
  const [destinationId, setDestinationId] = useState<string>();
  const destination = useCookbook(destinationId);
  const { action, result, explanation } = MODE_TEXTS[mode];
  const returnToDestinations = (): void => setStep('destination');

  function selectDestination(cookbook: Cookbook): void {
    setDestinationId(cookbook.id);
    returnToDestinations();
  }

  function transferRecipe(cookbook: Cookbook, includesOriginal: boolean): void {
    returnToDestinations();
    transfer.mutate({ mode, cookbookId: cookbook.id, includesOriginal }, { onSuccess: () => finishTransfer(cookbook) });
  }

  function finishTransfer(cookbook: Cookbook): void {
    showToast(`${result} ${cookbook.name}`);
    setDestinationId(undefined);
    onClose();
  }

  function confirmDestination(): void {
    if (destination?.kind === 'family' && recipe.original_media.length > 0) setStep('original');
    else if (destination) transferRecipe(destination, true);
  }

  const footer = (
    <>
      <ErrorText message={transfer.error && describeError(transfer.error)} />
      <Button
        label={action}
        disabled={!destination || !isOnline || recipe.isPending}
        isLoading={transfer.isPending}
        onPress={confirmDestination}
      />
    </>
  );
  return (
    <>
      <Sheet
        isOpen={isOpen && step === 'destination'}
        onClose={onClose}
        overline={recipe.content.title}
        title={canMove ? 'Move or copy' : 'Copy to a cookbook'}
        footer={footer}
      >
        <OfflineBanner message="Moving and copying need a connection." />
        {isOnline && recipe.isPending && (
          <Banner icon="cloud-upload-outline" title="Waiting to sync" message="Your changes must be sent first." />
        )}
        {canMove && <Segments options={MODE_OPTIONS} selectedValue={mode} onSelect={setMode} />}
        <Text variant="small" color="textMuted">
          {canMove ? explanation : `${explanation} Only the person who added a recipe can move it.`}
        </Text>
        <DestinationList
          sourceId={recipe.cookbook_id}
          selectedId={destinationId}
          onSelect={selectDestination}
          onCreate={() => setStep('newCookbook')}
        />
      </Sheet>
      <CookbookFormSheet isOpen={step === 'newCookbook'} onClose={returnToDestinations} onSaved={selectDestination} />
      {destination && (
        <ShareOriginalSheet
          isOpen={step === 'original'}
          onClose={returnToDestinations}
          recipe={recipe}
          cookbookName={destination.name}
          mode={mode}
          onAnswer={(includesOriginal) => transferRecipe(destination, includesOriginal)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.md }, row: { borderRadius: radii.field } });
