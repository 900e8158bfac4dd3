import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Stack } from '../layout/Stack';
import { FormRoot } from './FormRoot';
import { FormScope } from './scope';
import { Submit } from './Submit';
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
  const submission = useSubmission(props.form, props.onSubmit);
  return (
    <Stack gap="xl">
      <FormRoot form={props.form}>
        <FormScope value={submission.scope}>{props.children}</FormScope>
        <Submit submission={submission} label={props.submitLabel} />
      </FormRoot>
    </Stack>
  );
}
