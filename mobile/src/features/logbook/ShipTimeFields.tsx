import { ascending } from '@sternlight/domain';
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import { ChoiceField, DateTimeField, type FieldProps } from '../../components';
import { useTranslation } from '../../i18n';
import { formatOffset } from '../../utils/format';
import { deviceOffset } from '../../utils/clock';

const WHOLE_HOURS = Array.from({ length: 27 }, (_, index) => index - 12);
const PART_HOURS = [-9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 9.5, 10.5, 12.75, 13.75];
const CLOCKS = [...WHOLE_HOURS, ...PART_HOURS]
  .sort(ascending)
  .map((hours) => ({ value: hours * 60, label: formatOffset(hours * 60) }));

/** A moment by the ship's clock, and that clock's zone, which the form keeps in `utcOffset`. */
export function ShipTimeFields<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation('logbook');
  const zone = { control: props.control, name: 'utcOffset' as Path<Values> };
  const offset = Number(useWatch(zone));
  const own = deviceOffset();
  return (
    <>
      <DateTimeField {...props} offset={offset} />
      <ChoiceField
        {...zone}
        label={t('entry.shipClock')}
        hint={offset === own ? undefined : t('entry.otherClock', { offset: formatOffset(own) })}
        placeholder={formatOffset(offset)}
        options={CLOCKS}
      />
    </>
  );
}
