import type { Tally, Vessel } from '@sternlight/domain';
import { i18n } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import { flagName } from './flags';

/** `Yacht · Cayman Islands` */
export const describeVessel = ({ type, flag }: Vessel): string =>
  inOneLine(i18n.t(`fleet:types.${type}`), flagName(flag));

/** `2 overdue · 1 due soon`, and empty when there is neither. */
export const describeTally = ({ red, amber }: Tally): string =>
  inOneLine(
    red > 0 && i18n.t('tally.red', { count: red }),
    amber > 0 && i18n.t('tally.amber', { count: amber }),
  );
