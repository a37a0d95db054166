import type { ComponentProps, ReactNode } from 'react';
import { useController, useFormState, type FieldPathByValue } from 'react-hook-form';
import { ErrorText } from '@/components/common/ErrorText';
import { BareInput } from '@/components/common/TextField';
import type { RecipeFormValues } from '@/domain/editor/formValues';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { setLineFocus, useLineFocusStore, type LineFocus } from '@/stores/editor';

export type TextFieldName =
  | FieldPathByValue<RecipeFormValues, string>
  | `ingredients.${string}.${'quantity' | 'unit' | 'name' | 'note'}`
  | `steps.${string}.text`;

interface FormInputProps extends ComponentProps<typeof BareInput> {
  name: TextFieldName;
  /** Identifies a field of an ingredient or step. */
  line?: LineFocus;
}

/** A frameless input that is bound to a text field of the recipe form. */
export function FormInput({ name, line, ...props }: FormInputProps): ReactNode {
  const { field } = useController<RecipeFormValues, TextFieldName>({ name });
  const { ref, value, onChange } = field;
  const hasLineFocus = useLineFocusStore(
    ({ focus }) => !!line && focus?.lineId === line.lineId && focus.field === line.field,
  );
  return (
    <BareInput
      ref={ref}
      value={value}
      autoFocus={hasLineFocus}
      scrollEnabled={!props.multiline}
      onChangeText={onChange}
      onFocus={() => setLineFocus(line ?? null)}
      {...props}
    />
  );
}

/** For one line of text that can be wider than the screen: it wraps, and the return key submits. */
export function WrappingInput(props: FormInputProps): ReactNode {
  return <FormInput multiline submitBehavior="blurAndSubmit" returnKeyType="done" {...props} />;
}

/** Returns the message of the first of the named fields that has an error. */
export function useFieldError(...names: TextFieldName[]): string | undefined {
  const { control, getFieldState } = useRecipeFormContext();
  const formState = useFormState({ control, name: names });
  return names.map((name) => getFieldState(name, formState).error?.message).find(Boolean);
}

export function FieldError({ names }: { names: TextFieldName[] }): ReactNode {
  return <ErrorText message={useFieldError(...names)} />;
}
