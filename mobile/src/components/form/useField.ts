import { use, useCallback, useEffect, useSyncExternalStore } from 'react';
import {
  useController,
  useFormContext,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { Platform, type View } from 'react-native';
import { listErrors } from './problems';
import { FormScope } from './scope';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** Says "Optional" beside the label. The schema decides whether it is. */
  optional?: boolean;
  /** Shown and saved, but not open to change. */
  disabled?: boolean;
}

/** The controller's own `fieldState.error` has every field drawn again at each submission. */
function useError(name: string): string | undefined {
  const { subscribe, getErrors } = useFormContext();
  const listen = useCallback(
    (callback: () => void) => subscribe({ formState: { errors: true }, callback }),
    [subscribe],
  );
  return useSyncExternalStore(listen, () => listErrors(getErrors(name))[0]?.message);
}

/**
 * Ties a field to the `FormScreen`, `Form` or `FormRoot` around it. Spread `frame` on a
 * `FieldFrame`, and `input` on an `Input`.
 */
export function useField<Value, Values extends FieldValues>(props: FieldProps<Values>) {
  const { control, name, label, hint, optional, disabled } = props;
  const { field } = useController({ control, name });
  const { ref: register, onBlur } = field;
  const { enlist, reveal, submit } = use(FormScope) ?? {};
  const error = useError(name);

  useEffect(() => enlist?.(name), [enlist, name]);

  const anchor = useCallback(
    (view: View | null) => register(view && { focus: () => reveal?.(view) }),
    [register, reveal],
  );

  return {
    value: field.value as Value | null | undefined,
    setValue: (value: Value | null) => void field.onChange(value),
    /** For the frame of a field with no text box, so that the form can scroll to its error. */
    anchor,
    frame: { label, hint, optional, error },
    input: {
      label,
      inputRef: register,
      invalid: error !== undefined,
      editable: !disabled,
      onBlur,
      // On a phone the return key only puts the keyboard away.
      onSubmitEditing: Platform.OS === 'web' ? submit : undefined,
    },
  };
}
