import { hoursBetween, type Position } from '@sternlight/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, FieldFrame, Notice, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { takeFix, type Fix } from '../../services/location';
import { wallClock } from '../../utils/format';
import { CoordinateField } from './CoordinateField';
import type { EntryForm } from './useEntryForm';

/** A fix this far from the entry's time is no longer where the vessel was. */
const SAME_TIME_HOURS = 0.25;

/** A position, typed or taken from the device. A fix is only ever taken when asked for. */
export function PositionFields({ form, near }: { form: EntryForm; near?: Position }) {
  const { t } = useTranslation('logbook');
  const { control } = form;
  const [at, utcOffset, lat] = useWatch({ control, name: ['at', 'utcOffset', 'lat'] });
  const [outcome, setOutcome] = useState<Fix | 'locating' | 'refused' | 'noFix'>();

  async function locate() {
    const position = () => form.getValues(['lat', 'lon']).join();
    const before = position();
    setOutcome('locating');
    const found = await takeFix();
    setOutcome(found);
    // What was typed during a long wait for the fix stays.
    if (typeof found === 'string' || position() !== before) return;
    form.setValue('lat', found.lat, { shouldDirty: true });
    form.setValue('lon', found.lon, { shouldDirty: true });
    form.clearErrors(['lat', 'lon']);
  }

  const fix = typeof outcome === 'object' && outcome.lat === lat ? outcome : undefined;
  const time = fix ? wallClock(fix.at, utcOffset ?? 0).time : '';
  const metres = fix?.accuracyMetres && Math.ceil(fix.accuracyMetres);
  const remark =
    outcome === 'locating'
      ? t('position.locating')
      : !!metres && t('position.accuracy', { time, metres });
  return (
    <Stack>
      <FieldFrame label={t('part.position')} optional>
        <Button variant="secondary" icon="locate" label={t('position.locate')} onPress={locate} />
      </FieldFrame>
      {(outcome === 'refused' || outcome === 'noFix') && (
        <Notice tone="amber" message={t(`position.${outcome}`)} />
      )}
      {fix && Math.abs(hoursBetween(at, fix.at)) > SAME_TIME_HOURS && (
        <Notice tone="amber" message={t('position.otherTime', { time })} />
      )}
      {remark && (
        <Text variant="caption" tone="muted" aria-live="polite">
          {remark}
        </Text>
      )}
      <CoordinateField control={control} axis="lat" near={near?.lat} />
      <CoordinateField control={control} axis="lon" near={near?.lon} />
    </Stack>
  );
}
