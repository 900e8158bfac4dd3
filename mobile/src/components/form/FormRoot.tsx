import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

interface Props<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/**
 * Holds a form's fields, from the moment before its first frame at which react-hook-form is ready.
 * Any sooner, each would be drawn twice, and one without a default would pass for a change.
 */
export function FormRoot<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { form, children } = props;
  return form.formState.isReady && <FormProvider {...form}>{children}</FormProvider>;
}
