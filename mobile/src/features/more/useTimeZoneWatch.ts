import { millisecondsInHour } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { confirm } from '../../components/questions';
import { i18n } from '../../i18n';
import { onClock } from '../../utils/clock';

const t = i18n.getFixedT(null, 'more', 'timeZone');

const clockIn = (timeZone: string | undefined, moment: Date) =>
  moment.toLocaleString('en-GB', { timeZone });

/** On Hermes, `Date` keeps the time zone that the app started in. `Intl` follows the device. */
function zoneHasChanged(): boolean {
  const now = new Date();
  return clockIn(undefined, now) !== clockIn('UTC', subMinutes(now, now.getTimezoneOffset()));
}

/** Offers the restart that a new time zone takes. It asks first, since a form may be half filled. */
export function useTimeZoneWatch(): void {
  useEffect(() => {
    let quietUntil = 0;
    async function look() {
      if (Date.now() < quietUntil || !zoneHasChanged()) return;
      quietUntil = Infinity;
      const restart = await confirm({
        title: t('title'),
        message: t('message'),
        confirmLabel: t('restart'),
        cancelLabel: t('later'),
      });
      quietUntil = Date.now() + millisecondsInHour;
      if (restart) await reloadAppAsync();
    }
    return onClock(() => void look().catch(console.error));
  }, []);
}
