import {
  REST_BREACH_CODES,
  timeOfCell,
  type RestBreach,
  type RestBreachCode,
} from '@sternlight/domain';
import { i18n } from '../../../i18n';

export const t = i18n.getFixedT(null, 'restSheet');

/** A breach with its figure and window: "9 h of rest in the 24 h to 15:00; 10 needed". */
export const describeBreach = ({ code, hours, window, periods }: RestBreach): string =>
  periods === null
    ? t(`breach.${code}`, { hours, time: timeOfCell(window.end) })
    : t('breach.periods', { periods });

/** The letter that stands for a rule on the sheet and in its key. */
export const letterOf = (code: RestBreachCode) => 'ABCDE'.charAt(REST_BREACH_CODES.indexOf(code));
