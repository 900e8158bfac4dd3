import { spanOfMonth, type Berth } from '@sternlight/domain';
import { FormGate } from '../../../components';
import { useViewer } from '../../../hooks/useViewer';
import { useTranslation } from '../../../i18n';
import { useMonthParam, useRestBooks } from '../useRest';
import { MonthPage } from './MonthPage';

interface Props extends Berth {
  month: string | undefined;
  onMonth: (month: string) => void;
}

/** One person's month on one vessel, for those who may read it. */
export function PersonMonth({ vesselId, memberId, month, onMonth }: Props) {
  const { t } = useTranslation('rest');
  const { can } = useViewer();
  const shelf = useRestBooks(vesselId, spanOfMonth(useMonthParam(month)), memberId);
  const book = shelf?.books[0];
  const found = shelf && (book ? { vessel: shelf.vessel, book } : null);
  return (
    <FormGate
      title={t('title')}
      record={found}
      allowed={(page) => can('read', 'restDays', page.book)}
    >
      {(page) => <MonthPage {...page} onMonth={onMonth} />}
    </FormGate>
  );
}
