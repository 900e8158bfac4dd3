import { assessRest } from '@sternlight/domain';
import { describe, expect, it } from 'vitest';
import { describeBreach, restSheet } from '../../mobile/src/features/rest/sheet';
import { cells, days } from '../rest/days.ts';
import { pagesOf } from './pdf.ts';
import { APPROVAL, eventful, LONG_COMMENT, march, overflowing, seafarer } from './samples.ts';

const textOf = async (input) => (await pagesOf(restSheet(input))).map(({ text }) => text);

describe('the rest sheet', () => {
  it('holds the particulars, days, totals, reading and signatures of the model record', async () => {
    const [record] = await textOf(march(eventful('Łukasz Żółć')));
    for (const words of [
      'Name of ship M/Y Halcyon Dawn Flag of ship Cayman Islands IMO number 1009613',
      'MLC 2006 Standard A2.3',
      'Łukasz Żółć Position or rank Second Officer Watchkeeper No',
      '03 Wed 16.0 Bunkering at Philipsburg 16.0 112.0 Approved 28 Mar',
      '(note 1) 4.0 98.0 A B C Approved 28 Mar',
      '15 Mon 24.0 On leave – – Approved',
      '21 Sun Not recorded 22 Mon',
      '30 Tue 11.0 Guest dinner 11.0 107.0 B Not approved',
      '30 of 31 days recorded, 2 on leave 481.0 4.0 98.0 2 days 26 of 30 days',
      'strict reading',
      'accurate reflection',
      'Signed 1 Apr 2027 07:45 UTC by Łukasz Żółć',
      'Signed (typed) 1 Apr 2027 09:10 UTC by Олена Коваленко',
    ]) {
      expect(record).toContain(words);
    }
  });

  it('gives each of the crew one landscape A4 page, in their own alphabet', async () => {
    const names = ['Łukasz', 'Олена', 'محمد عبد الله'];
    const pages = await pagesOf(
      restSheet(march(...names.map((name) => seafarer(name, 'watch_4_8')))),
    );
    expect(pages).toMatchObject(Array(3).fill({ size: [842, 595], missingGlyphs: 0 }));
    expect(pages[2].drawn).toContain([...'محمد'].reverse().join(''));
  });

  it("prints a long comment in full on a continuation sheet, beside that day's breaches", async () => {
    const [, continuation] = await textOf(march(eventful('Ana Reis')));
    expect(continuation.replace('- ', '-')).toContain(
      `1 Tue 9 Mar 2027 ${LONG_COMMENT} (A) 4 h of rest in the 24 h to 13:00; 10 needed`,
    );
  });

  it('stays on its page when every box overflows, and loses none of them', async () => {
    const [record, ...rest] = await textOf(overflowing());
    expect(record).toMatch(/31 Wed.*Notes 1 to 38 .*Signature of Master.*\(note 38\)/);
    expect(rest[0]).toMatch(/^Record of hours of rest: continuation sheet/);
    expect(rest.join(' ').match(/LAST/g)).toHaveLength(38);
  });

  it('judges the first of the month by the evening before it', async () => {
    const late = {
      0: { restCells: cells('0-12') },
      1: { restCells: cells('3-24'), approval: null },
    };
    const [record] = await textOf(march(seafarer('Ana Reis', 'day_work', late)));
    expect(record).toMatch(/01 Mon 21\.0 9\.0 \S+ A E Not approved/);
  });

  it('counts work on another ship', async () => {
    const elsewhere = [
      { date: '2027-03-21', restCells: cells('0-24') },
      { date: '2027-03-28', restCells: cells('0-17') },
    ];
    const [record] = await textOf(march({ ...eventful('Ana Reis'), elsewhere }));
    expect(record).toContain('21 Sun Recorded on another ship');
    expect(record).toMatch(/28 Sun 9\.0 Also on another ship 9\.0 \S+ A/);
  });

  it('keeps a breach that the Master approved after the vessel eases its reading', async () => {
    const split = {
      restCells: cells('0-8 11-12 15-16 18-24'),
      approval: { ...APPROVAL, breaches: ['MAX_2_PERIODS'] },
    };
    const [record] = await textOf({
      ...march(seafarer('Ana Reis', 'day_work', { 2: split })),
      splitRule: 'two_longest',
    });
    expect(record).toMatch(
      /02 Tue 16\.0 Breaches when approved: B \(strict reading\) \S+ \S+ B Approved/,
    );
    expect(record).toContain('two-longest reading');
  });

  it('leaves days still to come blank, and room to sign', async () => {
    const unsigned = {
      ...seafarer('Ana Reis', 'day_work'),
      seafarerSignature: null,
      masterSignature: null,
    };
    const [record] = await textOf({ ...march(unsigned), today: '2027-03-29' });
    expect(record).toContain('30 Tue 31 Wed Month 29 of 31 days recorded');
    expect(record.match(/Not signed/g)).toHaveLength(2);
  });

  it('does not call an unrecorded month free of breaches', async () => {
    const [record] = await textOf(march({ ...seafarer('Ana Reis', 'day_work'), days: [] }));
    expect(record).toContain('0 of 31 days recorded, 0 on leave 0.0 – – – 0 of 0 days');
  });
});

it('a breach is told with its figure and window', () => {
  const told = (...hours) =>
    assessRest(days(...hours))
      .at(-1)
      .details.map(describeBreach);
  expect(told('0-15 21-24', '0-6 15-24')).toEqual(['9 h of rest in the 24 h to 15:00; 10 needed']);
  expect(told('0-6 10-14 18-20')).toEqual(['Rest in 3 periods; 2 at most']);
});
