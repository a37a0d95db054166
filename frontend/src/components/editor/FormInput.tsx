import { useCallback, type ComponentProps, type ReactNode } from 'react';
import { useController, useFormState, type FieldPathByValue } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { ErrorText } from '@/components/common/ErrorText';
import { BareInput } from '@/components/common/TextField';
import type { RecipeFormValues } from '@/domain/editor/formValues';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { setLineFocus, useLineFocusStore, type LineFocus } from '@/stores/editor';

/** The sortable list keeps a new line off screen until it is measured, and an earlier focus would scroll there. */
const LINE_LAYOUT_DELAY_MS = 200;

export type TextFieldName =
  | FieldPathByValue<RecipeFormValues, string>
  | `ingredients.${string}.${'quantity' | 'unit' | 'name' | 'note'}`
  | `steps.${string}.text`;

interface FormInputProps extends ComponentProps<typeof BareInput> {
  name: TextFieldName;
  /** Identifies a field of an ingredient or step. */
  line?: LineFocus;
}

const mountedInputs = new Map<TextFieldName, TextInput>();

/** Moves the focus at once. The form's setFocus defers the move, so the next keystroke could reach the old field. */
export function focusField(name: TextFieldName): void {
  mountedInputs.get(name)?.focus();
}

/** A frameless input that is bound to a text field of the recipe form. */
export function FormInput({ name, line, ...props }: FormInputProps): ReactNode {
  const { field } = useController<RecipeFormValues, TextFieldName>({ name });
  const { ref, value, onChange } = field;
  const registerInput = useCallback(
    (input: TextInput | null) => {
      ref(input);
      if (input) mountedInputs.set(name, input);
      else mountedInputs.delete(name);
    },
    [name, ref],
  );
  const trackFocus = (): void => setLineFocus(line ?? null);
  return (
    <BareInput
      ref={registerInput}
      value={value}
      scrollEnabled={!props.multiline}
      onChangeText={onChange}
      onFocus={trackFocus}
      // On Android a field keeps the focus after the back button has hidden the keyboard.
      onPress={trackFocus}
      {...props}
    />
  );
}

/** For one line of text that can be wider than the screen: it wraps, and the return key submits. */
export function WrappingInput(props: FormInputProps): ReactNode {
  return <FormInput multiline submitBehavior="blurAndSubmit" returnKeyType="done" {...props} />;
}

/** Focuses a field of a line just added, unless the user focuses another field first. */
export function focusNewLine(name: TextFieldName): void {
  const focusState = useLineFocusStore.getState();
  setTimeout(() => useLineFocusStore.getState() === focusState && focusField(name), LINE_LAYOUT_DELAY_MS);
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
