import { useNavigation } from '@react-navigation/native';
import {
  breachAhead,
  monthOf,
  plusDays,
  type CalendarDate,
  type MemberRestBook,
  type RestDay,
  type Vessel,
} from '@sternlight/domain';
import type { ReactNode } from 'react';
import { Columns, HistoryLink, Screen } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { useViewer } from '../../../hooks/useViewer';
import { useTranslation } from '../../../i18n';
import { ActionRow } from '../ActionRow';
import { AmendmentCard } from '../AmendmentCard';
import { BreachAhead } from '../BreachAhead';
import { RestLog } from '../RestLog';
import { DayDetails, DayTools } from './DayTools';
import { LiveDay } from './LiveDay';
import { NextStart } from './NextStart';
import { QuickFill } from './QuickFill';
import { useDayActions } from './useDayActions';
import type { Drafts } from './useDrafts';
import { WeekStrip } from './WeekStrip';

interface Props {
  vessel: Vessel;
  book: MemberRestBook;
  day: RestDay;
  drafts: Drafts;
  header: ReactNode;
  onDate: (date: CalendarDate) => void;
}

export function DayPage({ vessel, book, day, drafts, header, onDate }: Props) {
  const { t } = useTranslation('rest');
  const navigation = useNavigation();
  const { can, me } = useViewer();
  const today = useToday();
  const actions = useDayActions(book, day, drafts);

  const { days, change, onStroke, preview } = drafts;
  const { vesselId, memberId } = book;
  const { date, verdict } = day;
  const month = monthOf(date);
  const dayBefore = plusDays(date, -1);
  const editable = !day.locked && can('edit', 'restDays', book);
  const warning = breachAhead(days, today);

  const aside = (
    <>
      {day.waiting.map((amendment) => (
        <AmendmentCard key={amendment.id} book={book} amendment={amendment} />
      ))}
      <DayDetails day={day} editable={editable} onChange={change} />
      {date === today && verdict && <NextStart book={book} days={days} today={day} />}
      <DayTools book={book} day={day} editable={editable} onChange={change} />
      <RestLog book={book} date={date} />
      {day.stored && <HistoryLink table="restDays" id={day.stored.id} />}
    </>
  );
  return (
    <Screen
      title={me.id === memberId ? t('title') : book.member.displayName}
      subtitle={vessel.name}
      actions={[
        {
          label: t('day.month'),
          icon: 'calendar-outline',
          onPress: () => navigation.navigate('RestMonth', { vesselId, memberId, month }),
        },
        can('read', 'restDays', { vesselId }) && {
          label: t('day.crew'),
          icon: 'people-outline',
          onPress: () => navigation.navigate('RestCrew', { vesselId, month }),
        },
      ]}
      footer={actions.length > 0 && <ActionRow actions={actions} />}
    >
      <Columns aside={aside}>
        {header}
        <WeekStrip days={days} date={date} unsaved={drafts.unsaved} onChange={onDate} />
        {editable && (
          <QuickFill yesterday={days.find((each) => each.date === dayBefore)} onFill={change} />
        )}
        <LiveDay day={day} editable={editable} preview={preview} onStroke={onStroke} />
        {warning && warning !== day && <BreachAhead day={warning} onOpen={onDate} />}
      </Columns>
    </Screen>
  );
}
