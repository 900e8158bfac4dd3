import {
  byId,
  byUrgency,
  currentEngineName,
  enginesOf,
  findScheduledTasks,
  meterFinder,
} from '@sternlight/domain';
import { i18n } from '../../../i18n';
import type { Block, Piece } from '../../../services/reports';
import { formatHours } from '../../../utils/format';
import { inOneLine } from '../../../utils/inOneLine';
import {
  describeDone,
  describeEquipment,
  describeInterval,
  describeNextDue,
} from '../../maintenance/words';
import type { Binder, PartMaker } from './binder';
import {
  asOf,
  chapter,
  day,
  dayOf,
  listing,
  noted,
  spanOf,
  status,
  strong,
  t,
  voidable,
  WIDTH,
} from './pieces';

const METERS_ACROSS = 4;

async function meters({ source, vessel }: Binder): Promise<Block[]> {
  const engines = enginesOf(vessel);
  const metersOn = await meterFinder(source, [vessel.id], engines);
  const facts = await Promise.all(
    engines.map(async (engine) => {
      const top = (await metersOn(vessel.id, engine)).at(-1)?.top;
      const value = top
        ? t('maintenance.meter', { hours: formatHours(top.hours), date: dayOf(top.at) })
        : i18n.t('reason.noReading');
      return { label: inOneLine(t('column.hours'), engine.name), value };
    }),
  );
  const columns = Math.min(facts.length, METERS_ACROSS);
  return columns > 0 ? [{ kind: 'facts', columns, facts }] : [];
}

async function schedule({ source, vessel, today }: Binder): Promise<Block> {
  const rows = (await findScheduledTasks(source, [vessel], today))
    .sort((a, b) => byUrgency(a.verdict, b.verdict))
    .map((scheduled) => {
      const { task, lastDoneAt, lastDoneHours, verdict } = scheduled;
      const critical = task.critical && t('maintenance.critical');
      const cells = [
        noted(strong(task.title), inOneLine(describeEquipment(scheduled), critical)),
        describeInterval(task),
        describeDone(lastDoneAt, lastDoneHours) || '–',
        describeNextDue(scheduled) || '–',
        status([verdict]),
      ];
      return { cells };
    });
  const columns = { task: 0, interval: 96, lastDone: 76, nextDue: 70, status: WIDTH.status };
  return listing(columns, rows, t('maintenance.none'));
}

async function workDone(binder: Binder): Promise<Block> {
  const { source, vessel, from, to, nameOf } = binder;
  const aboard = { withDeleted: true, where: { vesselId: vessel.id } };
  const [tasks, completions] = await Promise.all([
    source.find('maintenanceTasks', aboard).then(byId),
    source.find('maintenanceCompletions', {
      ...aboard,
      range: { field: 'doneAt', from, to },
      orderBy: 'doneAt',
    }),
  ]);
  const rows = completions.flatMap((completion) => {
    const { taskId, doneAt, hours, notes, authorId } = completion;
    const task = tasks.get(taskId);
    const engine = completion.engine ?? task?.engine;
    const place = new Set([task?.equipment, engine && currentEngineName(vessel, engine)]);
    const texts = [
      day(doneAt),
      task?.title ?? '',
      inOneLine(...place),
      hours === null ? '–' : formatHours(hours),
      notes,
      nameOf(authorId),
    ];
    // Daily rounds make this the longest list, so it is set as small as the log.
    const cells = texts.map((text): Piece => ({ text, style: 'small' }));
    return voidable(completion, binder, cells);
  });
  const columns = { date: 54, task: 136, equipment: 112, hours: 54, notes: 0, by: 70 };
  return listing(columns, rows, t('maintenance.noneDone'));
}

export const maintenance: PartMaker = async (binder) => [
  chapter(binder, {
    title: t('maintenance.status'),
    subject: asOf(binder),
    blocks: [...(await meters(binder)), await schedule(binder)],
  }),
  chapter(binder, {
    title: t('maintenance.done'),
    subject: spanOf(binder),
    blocks: [await workDone(binder)],
  }),
];
