import { zodResolver } from '@hookform/resolvers/zod';
import {
  creating,
  editing,
  engineOf,
  field,
  kinds,
  meterHours,
  wasReadOn,
  type Edit,
  type MaintenanceTask,
  type Vessel,
} from '@sternlight/domain';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { i18n } from '../../i18n';
import { currentSession } from '../../store/session';
import { newId } from '../../utils/ids';
import { pastDate } from '../../utils/past';
import { metersOn } from './queries';

const schema = kinds.maintenanceTasks.schema.safeExtend({
  lastDoneAt: field.optional(pastDate),
  /** The keys of further engines that get the same task, and each one's starting hours. */
  alsoFor: z.array(z.string()),
  alsoHours: z.record(z.string(), field.optional(meterHours)),
});

const BLANK = z
  .object(kinds.maintenanceTasks.schema.shape)
  .omit({ vesselId: true, title: true })
  .parse({});

type Typed = z.input<typeof schema>;
export type TaskValues = z.output<typeof schema>;
export type TaskForm = UseFormReturn<Typed, unknown, TaskValues>;

/** An engine's name may hold a dot or a bracket, which a field's path may not. */
export const slotOf = (key: string): string =>
  `e${[...key].map((letter) => letter.codePointAt(0)).join('_')}`;

function openingValues(vessel: Vessel, task: MaintenanceTask | null): Typed {
  const twins = { alsoFor: [], alsoHours: {} };
  if (!task) return { ...BLANK, ...twins, vesselId: vessel.id, title: '' };
  const engine = task.engine ? engineOf(vessel, task.engine) : null;
  const lastDoneHours =
    engine && !wasReadOn(engine, task.lastDoneEngine) ? null : task.lastDoneHours;
  return { ...task, ...twins, engine: engine?.key ?? null, lastDoneHours };
}

/** The form that edits a task, or adds one for each of the chosen engines. */
export function useTaskForm(vessel: Vessel, task: MaintenanceTask | null) {
  const [{ seen, opening }] = useState(() => ({
    seen: task,
    opening: openingValues(vessel, task),
  }));
  const form: TaskForm = useForm({ resolver: zodResolver(schema), defaultValues: opening });
  const shownEngine = useRef(opening.engine);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          // One engine's starting hours must not pass to another unnoticed.
          if (values.engine !== shownEngine.current) {
            shownEngine.current = values.engine;
            form.setValue(
              'lastDoneHours',
              values.engine === opening.engine ? opening.lastDoneHours : null,
            );
          }
          // The want of any interval is shown on the days, and either of the others meets it.
          if (name === 'intervalHours' || name === 'intervalMonths')
            form.clearErrors('intervalDays');
        },
      }),
    [form, opening],
  );

  /** The edits to save, or none if the form must first say more. */
  async function editsOf({ alsoFor, alsoHours, ...values }: TaskValues): Promise<Edit[]> {
    const twins = alsoFor
      .filter((engine) => values.engine !== null && engine !== values.engine)
      .map((engine) => ({ ...values, engine, lastDoneHours: alsoHours[slotOf(engine)] ?? null }));
    const drafts = [values, ...twins].map((draft) => ({
      ...draft,
      lastDoneEngine: draft.lastDoneHours === null ? null : draft.engine,
    }));

    for (const { lastDoneAt, lastDoneHours, lastDoneEngine } of drafts) {
      const isUntouched = lastDoneHours === seen?.lastDoneHours && !seen.lastDoneAt;
      if (lastDoneAt || !lastDoneEngine || isUntouched) continue;
      const meters = await metersOn(
        currentSession().replica,
        vessel.id,
        engineOf(vessel, lastDoneEngine),
      );
      if (meters.length < 2) continue;
      form.setError(
        'lastDoneAt',
        { message: i18n.t('maintenance:form.whichMeter') },
        { shouldFocus: true },
      );
      return [];
    }
    return drafts.map((draft) =>
      seen
        ? editing('maintenanceTasks', seen, draft)
        : creating('maintenanceTasks', newId(), draft),
    );
  }

  return { form, isNew: !seen, editsOf };
}
