import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from '../../i18n';
import { Button } from '../Button';
import { Stack } from '../layout/Stack';
import { Notice } from '../Notice';
import { FormScope } from './scope';
import { useSubmission } from './useSubmission';

export interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /**
   * Saves, and may then navigate. What it throws is shown, and the error's `problems` go beside
   * their fields. It returns false if the person backed out, so that the form counts as unsaved.
   */
  onSubmit: (values: Output) => unknown;
  submitLabel?: string;
  children: ReactNode;
}

/** Fields with their button under them, for a sheet, a card or a sign-in page. */
export function Form<Values extends FieldValues, Output>(props: FormProps<Values, Output>) {
  const { t } = useTranslation();
  const { scope, busy, failure } = useSubmission(props.form, props.onSubmit);
  return (
    <Stack gap="xl">
      <FormScope value={scope}>{props.children}</FormScope>
      {!!failure && <Notice tone="red" message={failure} />}
      <Button large label={props.submitLabel ?? t('save')} busy={busy} onPress={scope.submit} />
    </Stack>
  );
}
