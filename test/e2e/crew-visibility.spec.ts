import { restDayId } from '@sternlight/domain';
import { inDays, medicalOf } from '../support/registers.ts';
import { draftOn } from '../support/risk.ts';
import { put, seenBy } from '../support/sync.ts';
import { textbox } from './support/controls.ts';
import { expect, test } from './support/crew.ts';
import { button, shown } from './support/vessels.ts';

test('check 11: crew edit only their own certificates and rest days, and only read risk assessments', async ({
  fleet,
  pageAs,
}) => {
  const { vesselId, crew, engineer } = fleet;
  const [vessel, date] = [`/fleet/vessels/${vesselId}`, inDays(-2)];
  for (const user of [crew, engineer]) {
    const restCells = Array.from({ length: 48 }, (_, cell) => cell < 24);
    const day = { vesselId, memberId: user.member.id, date, restCells };
    await put(user, 'restDays', day, { id: restDayId(day, date) });
  }
  await put(crew, 'certificates', medicalOf(crew));
  const theirs = await put(
    engineer,
    'certificates',
    medicalOf(engineer, { title: 'Polish medical' }),
  );
  await draftOn(fleet);

  const page = await pageAs(crew, vessel);
  await button(page, /^Crew certs/).click();
  await expect(shown(page, /^My certificates$/)).toBeVisible();
  await expect(button(page, /Medical · Expiry/)).toHaveText([/ENG1/]);
  await button(page, /^ENG1/).click();
  await button(page, 'Edit').click();
  await textbox(page, 'Number').fill('M-205');
  await button(page, 'Save').click();
  await expect.poll(() => seenBy(crew, 'certificates')).toMatchObject([{ number: 'M-205' }]);

  await page.goto(`/fleet/certificate-form/${theirs}`);
  await expect(shown(page, 'This record is not here')).toBeVisible();

  await page.goto(`${vessel}/rest/day?date=${date}`);
  await textbox(page, 'Comment').fill('Late arrival');
  await button(page, 'Save').click();
  await expect.poll(() => seenBy(crew, 'restDays')).toMatchObject([{ comment: 'Late arrival' }]);

  await page.goto(`${vessel}/rest/day?date=${date}&memberId=${engineer.member.id}`);
  await expect(shown(page, /^(Not permitted|This record is not here)$/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Rest grid/ })).toHaveCount(0);

  await page.goto(`${vessel}/risk`);
  await expect(button(page, /^Work aloft/)).toBeVisible();
  await expect(button(page, 'New assessment')).toHaveCount(0);
  await button(page, /^Work aloft/).click();
  await expect(shown(page, 'Fall from the mast')).toBeVisible();
  await expect(button(page, /^(Add|Edit|Delete|Sign as|Submit|More actions)/)).toHaveCount(0);
});
