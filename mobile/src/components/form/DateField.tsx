import { formatDate, type CalendarDate } from '@sternlight/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '../../i18n';
import { DateInput, type DateRange } from './DateInputs';
import { FieldFrame } from './FieldFrame';
import { readDate } from './typedDates';
import { useDraft } from './useDraft';
import { useField, type FieldProps } from './useField';

/** A calendar date, typed or picked. Its value is null when empty and '' while unreadable. */
export function DateField<Values extends FieldValues>(props: FieldProps<Values> & DateRange) {
  const { t } = useTranslation();
  const { value = null, setValue, frame, input } = useField<CalendarDate, Values>(props);
  const { typed, type, tidy } = useDraft(value, setValue, {
    read: (text: string) => (text.trim() === '' ? null : (readDate(text) ?? '')),
    write: (date) => (date ? formatDate(date) : ''),
  });
  const unreadable = value === '' && typed !== '';
  return (
    <FieldFrame
      {...frame}
      error={frame.error && unreadable ? t('form.unreadableDate') : frame.error}
    >
      <DateInput
        {...input}
        min={props.min}
        max={props.max}
        value={typed}
        onChangeText={type}
        onBlur={() => {
          if (value) tidy();
          input.onBlur();
        }}
      />
    </FieldFrame>
  );
}
