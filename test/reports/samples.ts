import { plusDays, restCellsOfPattern, signatureImage, type RestPattern } from '@sternlight/domain';
import type { RestSheetInput, SheetDay, SheetPerson } from '../../mobile/src/features/rest/sheet';
import { cells } from '../rest/days.ts';

const MASTER = 'Олена Коваленко';
export const APPROVAL = {
  by: MASTER,
  at: '2027-03-28T09:00:00.000Z',
  splitRule: 'strict',
  breaches: [],
} as const;

export const LONG_COMMENT =
  'Called out at 02:00 when the anchor dragged in a squall off Gustavia. All hands stood by until we had re-anchored, then guests left at 06:30. The Master granted compensatory rest the next afternoon.';

const loops = Array.from({ length: 240 }, (_, step) => ({
  x: step * 1.1 + 16 * Math.cos(step / 5),
  y: (42 - step / 8) * Math.sin(step / 5) * Math.cos(step / 31),
}));

/** March 2027 and the week before it, approved up to the 27th, with `changes` by day of the month. */
export function seafarer(
  name: string,
  pattern: RestPattern,
  changes: Record<number, Partial<SheetDay>> = {},
): SheetPerson {
  return {
    name,
    rank: 'Second Officer',
    watchkeeper: pattern !== 'day_work',
    days: Array.from({ length: 38 }, (_, index) => ({
      date: plusDays('2027-02-22', index),
      restCells: restCellsOfPattern(pattern),
      approval: index - 6 <= 27 ? APPROVAL : null,
      ...changes[index - 6],
    })),
    seafarerSignature: { name, image: signatureImage([loops]), at: '2027-04-01T07:45:00.000Z' },
    masterSignature: { name: MASTER, image: '', at: '2027-04-01T09:10:00.000Z' },
  };
}

const LEAVE = { leave: true, restCells: restCellsOfPattern('leave') };

/** A month with a breach, a long comment, a short break, leave and an unrecorded day. */
export const eventful = (name: string) =>
  seafarer(name, 'day_work', {
    3: { comment: 'Bunkering at Philipsburg' },
    5: { restCells: cells('0-8 12-12.5 18-24') },
    8: { restCells: cells('0-8 12-13 22-24') },
    9: {
      restCells: cells('0-2 13-24'),
      comment: LONG_COMMENT,
      approval: { ...APPROVAL, breaches: ['MIN_10H_IN_24H', 'MAX_2_PERIODS', 'MIN_6H_PERIOD'] },
    },
    15: LEAVE,
    16: LEAVE,
    21: { restCells: null, approval: null },
    24: { amendmentWaiting: true },
    30: { restCells: cells('0-7 11-12 15-17 23-24'), comment: 'Guest dinner' },
  });

export const march = (...people: SheetPerson[]): RestSheetInput => ({
  vessel: { name: 'M/Y Halcyon Dawn', imo: '1009613', flag: 'Cayman Islands' },
  month: '2027-03',
  law: '',
  splitRule: 'strict',
  today: '2027-04-02',
  people,
});

/** A month in which every name and comment is too long for its box, and ends in `LAST`. */
export function overflowing(): RestSheetInput {
  const long = `${'WM Wilhelmina '.repeat(14)}LAST`;
  const person = seafarer(long, 'day_work');
  return {
    ...march({
      ...person,
      rank: long,
      days: person.days.map(({ date }) => ({
        date,
        restCells: cells('2-3 5-6 8-9'),
        comment: `One\nTwo ${long}`,
      })),
      masterSignature: { name: long, image: '', at: APPROVAL.at },
    }),
    vessel: { name: long, imo: null, flag: long },
    law: long,
  };
}
