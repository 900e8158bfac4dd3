import type { Problem } from '@sternlight/domain';
import { use, useCallback, useMemo, useRef, useState } from 'react';
import {
  useFormState,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useSteady } from '../../hooks/useSteady';
import { translateSentence } from '../../i18n';
import { describeError } from '../../utils/format';
import { listErrors, problemsIn } from './problems';
import type { Scope } from './scope';
import { Stranded, useReportUnsaved } from './unsaved';

/** A saved form stays under the finger for as long as its screen takes to slide away. */
const LEAVING_MS = 1000;

/** Validates and saves a form once, and gathers whatever went wrong that no field shows. */
export function useSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => unknown,
  reveal?: Scope['reveal'],
) {
  const { isDirty } = useFormState({ control: form.control });
  const [visible, setVisible] = useState<string[]>([]);
  const [refusal = [], setRefusal] = useState<string[]>();
  const saving = useRef(false);
  const savedAt = useRef(0);
  const stranded = use(Stranded);
  useReportUnsaved(isDirty);

  const enlist = useCallback((name: string) => {
    setVisible((names) => [...names, name]);
    return () => setVisible((names) => names.filter((other) => other !== name));
  }, []);
  const isShown = ({ field }: Problem) =>
    visible.some((name) => `${field}.`.startsWith(`${name}.`));
  const unshown = (problems: Problem[]) =>
    problems.filter((one) => !isShown(one)).map(({ message }) => translateSentence(message));

  const showRefusal = (error: unknown) => {
    const problems = problemsIn(error);
    problems.filter(isShown).forEach(({ field, message }, index) => {
      form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 });
    });
    setRefusal(problems.length > 0 ? unshown(problems) : [describeError(error)]);
  };

  const save = async (values: Output) => {
    const outcome = await onSubmit(values);
    if (outcome === false || listErrors(form.getErrors()).length > 0) return;
    savedAt.current = Date.now();
    form.reset(form.getValues(), { keepValues: true });
  };

  const submit = () => {
    if (stranded || saving.current) return;
    if (!isDirty && Date.now() - savedAt.current < LEAVING_MS) return;
    saving.current = true;
    setRefusal(undefined);
    void form
      .handleSubmit(save)()
      .catch(showRefusal)
      .finally(() => (saving.current = false));
  };

  // Every field is drawn again when the scope changes, so it stays the same.
  const steadySubmit = useSteady(submit);
  const scope = useMemo(
    (): Scope => ({ submit: steadySubmit, enlist, reveal }),
    [steadySubmit, enlist, reveal],
  );

  return {
    scope,
    dirty: isDirty,
    stranded,
    failureOf: (errors: FieldErrors) =>
      [...new Set([...refusal, ...unshown(listErrors(errors))])].join('\n'),
    isSaving: () => saving.current,
  };
}

export type Submission = ReturnType<typeof useSubmission>;
