import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { describeError } from '@/api/errors';
import type { Cookbook, CookbookKind } from '@/api/generated';
import { zCookbookCreation } from '@/api/generated/zod.gen';
import { OfflineBanner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { FormField } from '@/components/common/FormField';
import { ListRow } from '@/components/common/ListRow';
import { SelectionMark } from '@/components/common/SelectionMark';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { collapseWhitespace } from '@/domain/formatting';
import { useSaveCookbook } from '@/hooks/useCookbookMutations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles, radii, spacing } from '@/styles/theme';

const nameSchema = zCookbookCreation.shape.name;
const formSchema = zCookbookCreation.extend({
  name: z.string().overwrite(collapseWhitespace).min(1, 'Give the cookbook a name.').pipe(nameSchema),
});

const KIND_OPTIONS = [
  {
    kind: 'family',
    icon: 'people-outline',
    label: 'Family Cookbook',
    description: 'Shared with the people you invite',
  },
  { kind: 'personal', icon: 'lock-closed-outline', label: 'Personal', description: 'Only you can see it' },
] as const;

function KindPicker({ value, onChange }: { value: CookbookKind; onChange: (kind: CookbookKind) => void }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Type" style={styles.options}>
      {KIND_OPTIONS.map(({ kind, ...option }) => (
        <ListRow
          key={kind}
          {...option}
          role="radio"
          aria-checked={kind === value}
          trailing={<SelectionMark isSelected={kind === value} />}
          onPress={() => onChange(kind)}
          style={[styles.option, kind === value && styles.selectedOption]}
        />
      ))}
    </View>
  );
}

interface CookbookFormSheetProps extends SheetStateProps {
  /** The cookbook to rename. Without one, the form creates a cookbook. */
  cookbook?: Cookbook;
  /** The caller closes the sheet. */
  onSaved: (cookbook: Cookbook) => void;
}

/** A typed name is kept when the sheet is closed and opened again. */
export function CookbookFormSheet({ cookbook, onSaved, ...props }: CookbookFormSheetProps): ReactNode {
  const isOnline = useIsOnline();
  const saveCookbook = useSaveCookbook(cookbook?.id);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { name: cookbook?.name ?? '', kind: cookbook?.kind ?? 'family' },
  });
  const { field: kindField } = useController({ control, name: 'kind' });

  function finishSaving(savedCookbook: Cookbook): void {
    reset();
    onSaved(savedCookbook);
  }

  const submitForm = handleSubmit((values) => saveCookbook.mutate(values, { onSuccess: finishSaving }));
  const submitButton = (
    <Button
      label={cookbook ? 'Save name' : 'Create cookbook'}
      disabled={!isOnline}
      isLoading={saveCookbook.isPending}
      onPress={submitForm}
    />
  );
  return (
    <Sheet {...props} title={cookbook ? 'Rename cookbook' : 'New cookbook'} footer={submitButton}>
      <OfflineBanner message="This needs a connection." />
      <FormField
        control={control}
        name="name"
        label="Cookbook name"
        placeholder="Sunday Dinners"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={nameSchema.maxLength ?? undefined}
        onSubmitEditing={cookbook && submitForm}
      />
      {!cookbook && <KindPicker value={kindField.value} onChange={kindField.onChange} />}
      <ErrorText message={saveCookbook.error && describeError(saveCookbook.error)} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { gap: spacing.sm },
  option: { paddingVertical: spacing.md, borderRadius: radii.field, borderWidth: 1, borderColor: colors.border },
  selectedOption: { borderColor: colors.primary },
}));
