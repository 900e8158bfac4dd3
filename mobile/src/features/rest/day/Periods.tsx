import { zodResolver } from '@hookform/resolvers/zod';
import {
  cellOfTime,
  CELLS_PER_DAY,
  restCellsOf,
  restPeriodsOf,
  type CellPeriod,
  type RestCells,
} from '@sternlight/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Chip, FieldRow, Form, Row, Section, Sheet, TextField } from '../../../components';
import { i18n, useTranslation } from '../../../i18n';
import { describePeriod } from '../words';

const time = z
  .string()
  .transform(cellOfTime)
  .pipe(z.number({ error: () => i18n.t('rest:periods.unreadable') }));

const period = z
  .object({ start: time, end: time.transform((cell) => cell || CELLS_PER_DAY) })
  .refine(({ start, end }) => start < end, {
    path: ['end'],
    error: () => i18n.t('rest:periods.backwards'),
  });

function PeriodForm({ onAdd }: { onAdd: (period: CellPeriod) => void }) {
  const { t } = useTranslation(['rest', 'common']);
  const form = useForm({ resolver: zodResolver(period), defaultValues: { start: '', end: '' } });
  const clock = {
    control: form.control,
    inputMode: 'numeric',
    placeholder: t('common:form.timePlaceholder'),
  } as const;
  return (
    <Form form={form} submitLabel={t('common:add')} onSubmit={onAdd}>
      <FieldRow>
        <TextField {...clock} name="start" label={t('periods.from')} autoFocus />
        <TextField {...clock} name="end" label={t('periods.to')} />
      </FieldRow>
    </Form>
  );
}

interface Props {
  cells: RestCells | null;
  onChange: (cells: boolean[]) => void;
}

/** The grid as times, for a keyboard or a screen reader. */
export function Periods({ cells, onChange }: Props) {
  const { t } = useTranslation(['rest', 'common']);
  const [typing, setTyping] = useState(false);
  const periods = restPeriodsOf(cells ?? []);
  const add = (added: CellPeriod) => {
    onChange(restCellsOf([...periods, added]));
    setTyping(false);
  };
  return (
    <Section title={t('periods.title')}>
      <Row gap="sm" wrap>
        {periods.map((each) => (
          <Chip
            key={each.start}
            icon="close"
            label={describePeriod(each)}
            accessibleName={t('common:remove', { name: describePeriod(each) })}
            onPress={() => onChange(restCellsOf(periods.filter((other) => other !== each)))}
          />
        ))}
        <Chip icon="add" label={t('periods.add')} onPress={() => setTyping(true)} />
      </Row>
      <Sheet firm open={typing} title={t('periods.add')} onClose={() => setTyping(false)}>
        <PeriodForm onAdd={add} />
      </Sheet>
    </Section>
  );
}
