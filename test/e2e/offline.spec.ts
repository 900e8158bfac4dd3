import { put, seenBy } from '../support/sync.ts';
import { expect, goOffline, goOnline, test } from './support/crew.ts';
import { addVessel, button, nameField, shown, vesselCard } from './support/vessels.ts';

const vesselNames = async (user) => (await seenBy(user, 'vessels')).map(({ name }) => name).sort();

test('the app starts with no network, and sends its work when one returns', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.manager);
  await expect(vesselCard(page, 'Halcyon')).toContainText('All clear');
  await goOffline(page);
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await addVessel(page, 'Petrel');

  await page.reload();
  await expect(shown(page, /Last synced .* · 1 change waiting/)).toBeVisible();
  await expect(vesselCard(page, 'Halcyon')).toContainText('Crew synced');
  await vesselCard(page, 'Petrel').click();
  await expect(shown(page, 'Marta Quist')).toBeVisible();

  await goOnline(page);
  await expect.poll(() => vesselNames(fleet.manager)).toEqual(['Halcyon', 'Petrel']);
  await page.goBack();
  await expect(shown(page, /^Last synced [^·]*$/)).toBeVisible();
});

test("a reload waits for the last page's busy database to let go of its files", async ({
  accounts,
  pageAs,
}) => {
  const page = await pageAs(await accounts.signUp());
  await expect(shown(page, 'No vessels yet')).toBeVisible();
  await page
    .workers()
    .at(-1)
    .evaluate(
      () =>
        void setTimeout(() => {
          for (;;);
        }),
    );
  await page.reload();
  await expect(shown(page, 'No vessels yet')).toBeVisible();
});

test('two tabs share their writes, and one carries on when the first closes', async ({
  fleet,
  pageAs,
}) => {
  const first = await pageAs(fleet.manager);
  await expect(vesselCard(first, 'Halcyon')).toContainText('All clear');
  await goOffline(first);
  const second = await first.context().newPage();
  await second.goto('/fleet');

  await addVessel(second, 'Petrel');
  await expect(vesselCard(first, 'Petrel')).toBeVisible();
  await addVessel(first, 'Skua');
  await expect(vesselCard(second, 'Skua')).toBeVisible();

  await first.close();
  await addVessel(second, 'Tern');
  await expect(shown(second, '3 changes waiting')).toBeVisible();
  await goOnline(second);
  await expect
    .poll(() => vesselNames(fleet.manager))
    .toEqual(['Halcyon', 'Petrel', 'Skua', 'Tern']);
});

test('a refused change is kept under Needs attention, to copy or to try again', async ({
  fleet,
  pageAs,
}) => {
  const { manager, master } = fleet;
  const makeThem = (role) => put(manager, 'members', { role }, { id: master.member.id });
  const page = await pageAs(master, '/fleet', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(vesselCard(page, 'Halcyon')).toContainText('All clear');
  await goOffline(page);
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await vesselCard(page, 'Halcyon').click();
  await button(page, 'Edit vessel').click();
  await nameField(page).fill('Halcyon II');
  await page.getByRole('radio', { name: 'Commercial' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Halcyon II' })).toBeVisible();
  await button(page, 'Back').click();

  await makeThem('crew');
  await goOnline(page);
  await expect(shown(page, '1 change needs attention')).toBeVisible();
  await expect(vesselCard(page, 'Halcyon II')).toBeHidden();
  await button(page, 'Review').click();
  await expect(shown(page, 'Not permitted')).toBeVisible();
  await expect(button(page, 'Try again')).toBeHidden();
  await button(page, 'Copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('Vessel changed\nHalcyon\nName: Halcyon II\nType: Commercial');

  await makeThem('master');
  await button(page, 'Try again').click();
  await expect(shown(page, 'Nothing needs attention')).toBeVisible();
  await expect.poll(() => vesselNames(manager)).toEqual(['Halcyon II']);
});
