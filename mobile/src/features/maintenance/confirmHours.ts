import {
  doubtsAbout,
  findNeighbours,
  readingFinder,
  type Engine,
  type EngineHoursReading,
  type Neighbours,
  type ReadingDoubt,
} from '@sternlight/domain';
import { confirm } from '../../components';
import { i18n } from '../../i18n';
import { currentSession } from '../../store/session';
import { formatDateTime, formatHours } from '../../utils/format';

export interface TypedHours {
  /** The form's field, beside which a refusal is shown. */
  field: string;
  engine: Engine;
  /** A field left empty is passed over. */
  hours: number | null | undefined;
}

interface Options {
  /** The ids of readings that the same save voids. */
  ignoring?: readonly string[];
  /** By how many hours `at` may be off. */
  slack?: number;
  /** A meter's last reading answers only to those before it, and its first to those after. */
  only?: keyof Neighbours;
}

type ReadingDraft = Pick<
  EngineHoursReading,
  'vesselId' | 'engine' | 'hours' | 'at' | 'meterReplaced'
>;

type Objection = Omit<ReadingDoubt, 'code'> & { code: ReadingDoubt['code'] | 'lowerOnOld' };

const t = i18n.getFixedT(null, 'maintenance', 'doubt');

const explain = ({ code, other }: Objection, engine: Engine, hours: number) =>
  t(code, {
    engine: engine.name,
    hours: formatHours(hours),
    other: formatHours(other.hours),
    rise: formatHours(Math.abs(hours - other.hours)),
    when: formatDateTime(other.at),
  });

/**
 * Checks typed hours against each engine's readings before and after `at`, and asks about any that
 * fell or rose faster than the clock. Gives the readings to save, or null if the person backed out.
 * Hours that cannot be right are thrown as problems, which a form shows beside their fields.
 */
export async function confirmHours(
  vesselId: string,
  at: string,
  typed: readonly TypedHours[],
  { ignoring, slack, only }: Options = {},
): Promise<ReadingDraft[] | null> {
  const { replica } = currentSession();
  const filled = typed.flatMap(({ hours, ...rest }) =>
    typeof hours === 'number' ? { ...rest, hours } : [],
  );
  const checked = await Promise.all(
    filled.map(async ({ field, engine, hours }) => {
      const neighbours = await findNeighbours(
        readingFinder(replica, vesselId, engine),
        at,
        ignoring,
      );
      const sides = only ? { [only]: neighbours[only] } : neighbours;
      const doubts = doubtsAbout({ at, hours }, sides, slack);
      return { field, engine, hours, doubts };
    }),
  );

  const problems = checked.flatMap(({ field, engine, hours, doubts: [gravest] }) => {
    const refusal = (objection: Objection) => ({
      field,
      message: explain(objection, engine, hours),
    });
    if (gravest?.code === 'lower' && only) return refusal({ ...gravest, code: 'lowerOnOld' });
    return gravest?.code === 'higher' ? refusal(gravest) : [];
  });
  if (problems.length > 0) throw Object.assign(new Error(problems[0]?.message), { problems });

  for (const { engine, hours, doubts } of checked) {
    for (const doubt of doubts) {
      const fell = doubt.code === 'lower';
      const agreed = await confirm({
        title: t(fell ? 'lowerTitle' : 'tooFastTitle'),
        message: explain(doubt, engine, hours),
        confirmLabel: t(fell ? 'replaced' : 'keep'),
        cancelLabel: t('back'),
      });
      if (!agreed) return null;
    }
  }
  return checked.map(({ engine, hours, doubts }) => ({
    vesselId,
    engine: engine.key,
    hours,
    at,
    meterReplaced: doubts.some(({ code }) => code === 'lower'),
  }));
}
