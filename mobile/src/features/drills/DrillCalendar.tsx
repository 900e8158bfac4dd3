import {
  drillEvents,
  formatDate,
  monthOf,
  spanOfMonth,
  type CalendarDate,
  type DrillEvent,
  type ScheduledDrill,
} from '@sternlight/domain';
import { useState } from 'react';
import { Card, MenuGroup, MonthStepper, Section, Text } from '../../components';
import { useInStages } from '../../hooks/useInStages';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { AgendaRow } from './AgendaRow';
import { stateOf } from './look';
import { MonthGrid } from './MonthGrid';
import { useHeldDrills } from './queries';

interface Props {
  vesselId: string;
  schedule: readonly ScheduledDrill[];
}

const keyOf = (event: DrillEvent) =>
  event.state === 'held' ? event.record.id : `${event.type.id}/${event.date}`;

/** A month of drills over its agenda. What is overdue heads the agenda of every month. */
export function DrillCalendar({ vesselId, schedule }: Props) {
  const { t } = useTranslation('drills');
  const today = useToday();
  const [{ month, day }, show] = useState<{ month: string; day?: CalendarDate }>({
    month: monthOf(today),
  });
  const span = { ...spanOfMonth(month), today };
  const held = useHeldDrills(vesselId, span.from, span.to);
  const events = drillEvents(schedule, held ?? [], span);

  const overdue = schedule
    .filter(({ level }) => level === 'red')
    .map((drill): DrillEvent => ({ ...drill, state: 'due', date: drill.nextDueAt }));
  const agenda = day
    ? events.filter(({ date }) => date === day)
    : [...overdue, ...events.filter((event) => stateOf(event) !== 'overdue')];
  const shown = useInStages(agenda, 4);

  return (
    <>
      <Card>
        <MonthStepper month={month} onChange={(next) => show({ month: next })} />
        <MonthGrid
          {...span}
          events={events}
          chosen={day}
          onChoose={(date) => show({ month, day: date === day ? undefined : date })}
        />
      </Card>
      <Section
        title={day ? formatDate(day) : t('agenda.month', { month: formatDate(span.from, 'MMMM') })}
        action={!!day && { label: t('agenda.wholeMonth'), onPress: () => show({ month }) }}
      >
        <MenuGroup>
          {shown.map((event) => (
            <AgendaRow key={keyOf(event)} event={event} />
          ))}
        </MenuGroup>
        {held && agenda.length === 0 && <Text tone="muted">{t('agenda.nothing')}</Text>}
      </Section>
    </>
  );
}
