import { formatDate, plusDays, plusMonths, type CalendarDate } from '@sternlight/domain';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, confirm, DateField, Row, Stack, type FieldProps } from '../../components';
import { i18n, useTranslation } from '../../i18n';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** How long such a thing usually runs, and from when. */
  years?: number | null;
  from?: CalendarDate | null;
}

/** An expiry date. The usual one is offered, never filled in, because the printed date comes first. */
export function ExpiryField<Values extends FieldValues>({ years, from, ...props }: Props<Values>) {
  const { t } = useTranslation('expiry');
  const { field } = useController({ control: props.control, name: props.name });
  const usual = years && from ? plusDays(plusMonths(from, years * 12), -1) : undefined;
  return (
    <Stack gap="sm">
      <DateField {...props} hint={years ? t('usual', { count: years }) : props.hint} />
      {!!usual && field.value === null && (
        <Row>
          <Chip
            icon="calendar-outline"
            label={t('use', { date: formatDate(usual) })}
            onPress={() => field.onChange(usual)}
          />
        </Row>
      )}
    </Stack>
  );
}

/** Asks before something that usually expires is saved without a date, and so without alerts. */
export const confirmNoExpiry = () =>
  confirm({
    title: i18n.t('expiry:none.title'),
    message: i18n.t('expiry:none.message'),
    confirmLabel: i18n.t('expiry:none.confirm'),
    cancelLabel: i18n.t('form.keepEditing'),
  });
