import { use } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from '../../i18n';
import { Button, InButtonRow } from '../Button';
import { Stack } from '../layout/Stack';
import { Notice } from '../Notice';
import type { Submission } from './useSubmission';

const IN_ROW = { minWidth: 160 };

interface Props {
  submission: Submission;
  label?: string;
  failureTitle?: string;
}

/** A form's button, after whatever went wrong. No other part is drawn again as the form is sent. */
export function Submit({ submission: { scope, stranded, failureOf }, label, failureTitle }: Props) {
  const { t } = useTranslation();
  const inRow = use(InButtonRow);
  const { errors, isSubmitting } = useFormState();
  const failure = stranded && !isSubmitting ? t('form.stranded') : failureOf(errors);
  return (
    <>
      {!!failure && (
        <Stack grow={inRow}>
          <Notice tone="red" title={failureTitle} message={failure} />
        </Stack>
      )}
      <Button
        large
        label={label ?? t('save')}
        busy={isSubmitting}
        disabled={stranded}
        onPress={scope.submit}
        style={inRow && IN_ROW}
      />
    </>
  );
}
