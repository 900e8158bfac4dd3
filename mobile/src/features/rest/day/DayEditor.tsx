import { plusDays, type Berth, type CalendarDate } from '@sternlight/domain';
import { FormGate } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { useViewer } from '../../../hooks/useViewer';
import { useTranslation } from '../../../i18n';
import { useDateParam, useRestBooks } from '../useRest';
import { VesselChoice, type VesselChoiceProps } from '../VesselChoice';
import { DayPage } from './DayPage';
import { useDrafts } from './useDrafts';
import { WEEK, weekAround } from './WeekStrip';

interface Props extends Berth {
  date: string | undefined;
  onDate: (date: CalendarDate) => void;
  choice?: VesselChoiceProps;
}

/** One person's days on one vessel, a day at a time. */
export function DayEditor({ vesselId, memberId, onDate, choice, ...props }: Props) {
  const { t } = useTranslation('rest');
  const { can } = useViewer();
  const date = useDateParam(props.date);
  const week = weekAround(date, useToday());
  // With the weeks on either side at hand, stepping to one never waits.
  const span = { from: plusDays(week.from, -WEEK), to: plusDays(week.to, WEEK) };
  const shelf = useRestBooks(vesselId, span, memberId);
  const book = shelf?.books[0];
  const drafts = useDrafts(book, date);
  const day = drafts.days.find((each) => each.date === date);
  const found = shelf && (book ? day && { vessel: shelf.vessel, book, day } : null);

  return (
    <FormGate
      title={t('title')}
      record={found}
      allowed={(page) => can('read', 'restDays', page.book)}
    >
      {(page) => (
        <DayPage
          {...page}
          drafts={drafts}
          header={choice && <VesselChoice {...choice} disabled={drafts.unsaved.length > 0} />}
          onDate={onDate}
        />
      )}
    </FormGate>
  );
}
