import { readFile } from 'node:fs/promises';
import { draftOn, versionOf } from '../support/risk.ts';
import { put, seenBy } from '../support/sync.ts';
import { expect, goOffline, goOnline, test } from './support/crew.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

async function signByTyping(page, action) {
  await button(page, action).click();
  await page.getByRole('radio', { name: 'Type' }).click();
  await button(page, 'Sign').click();
}

test('check 6: an engineer cannot sign, the Master signs, then the DPA approves', async ({
  fleet,
  pageAs,
}) => {
  const path = `/fleet/risk/${await draftOn(fleet)}`;
  const engineer = await pageAs(fleet.engineer, path);
  await expect(shown(engineer, 'Draft')).toBeVisible();
  await expect(engineer.getByRole('button', { name: /^(Sign as|Submit)/ })).toHaveCount(0);

  const dpa = await pageAs(fleet.dpa, path, { viewport: { width: 1280, height: 844 } });
  await expect(button(dpa, 'Submit to Master')).toBeVisible();
  await expect(dpa.getByRole('button', { name: /^Sign as/ })).toHaveCount(0);

  const master = await pageAs(fleet.master, path);
  await button(master, 'Sign as Master').click();
  const pad = master.getByLabel('Signature pad');
  await pad.hover({ position: { x: 40, y: 100 } });
  await master.mouse.down();
  await pad.hover({ position: { x: 120, y: 30 } });
  await pad.hover({ position: { x: 220, y: 110 } });
  await master.mouse.up();
  await button(master, 'Sign').click();
  await expect(shown(master, 'Awaiting DPA')).toBeVisible();

  await expect(
    dpa.getByRole('img', { name: 'Signature of Ingrid Solheim', exact: true }),
  ).toBeVisible();
  await signByTyping(dpa, 'Sign as DPA');
  for (const page of [dpa, master, engineer]) await expect(shown(page, 'Approved')).toBeVisible();
});

for (const role of ['crew', 'engineer']) {
  test(`check 11: every risk screen is read-only for the ${role} role`, async ({
    fleet,
    pageAs,
  }) => {
    const version = await versionOf(fleet);
    const id = version.fields.assessmentId;
    await put(fleet.master, 'riskVersions', version.fields, { id: version.id });
    await put(fleet.master, 'riskAssessments', { activity: 'Any work on the mast' }, { id });

    const list = `/fleet/vessels/${fleet.vesselId}/risk`;
    const page = await pageAs(fleet[role], list);
    const writing = page.getByRole('button', {
      name: /^(New|Add|Edit|Delete|Copy|Undo|Review$|Sign as|Submit|Send back|More actions)/,
    });
    for (const next of [/^Work aloft/, /^Version 1/]) {
      await expect(page.getByRole('button', { name: next })).toBeVisible();
      await expect(writing).toHaveCount(0);
      await page.getByRole('button', { name: next }).click();
    }
    await expect(shown(page, 'This version is superseded')).toBeVisible();
    await expect(writing).toHaveCount(0);

    for (const form of [`${list}/new`, `/fleet/risk/${id}/edit`, `/fleet/risk/${id}/hazard`]) {
      await page.goto(form);
      await expect(shown(page, 'Not permitted')).toBeVisible();
      await expect(page.getByRole('textbox')).toHaveCount(0);
    }
  });
}

test('a hazard edited offline while the Master signs comes back as a new draft', async ({
  fleet,
  pageAs,
}) => {
  const path = `/fleet/risk/${await draftOn(fleet)}`;
  const manager = await pageAs(fleet.manager, path);
  await button(manager, 'Edit hazard: Fall from the mast').click();
  await goOffline(manager);
  await manager.getByRole('textbox', { name: 'Controls' }).fill('Two lines');
  await button(manager, 'Save').click();

  const master = await pageAs(fleet.master, path);
  await signByTyping(master, 'Sign as Master');
  await expect.poll(() => seenBy(fleet.dpa, 'riskSignatures')).toHaveLength(1);
  await goOnline(manager);

  await expect(shown(master, 'Two lines')).toBeVisible({ timeout: 60_000 });
  await expect(shown(master, 'Draft')).toBeVisible();
  await master.getByRole('button', { name: /^Version 1/ }).click();
  await expect(shown(master, 'Harness')).toBeVisible();
  await expect(shown(master, 'Signed by Ingrid Solheim')).toBeVisible();

  const downloading = master.waitForEvent('download', { timeout: 60_000 });
  await button(master, 'Export PDF').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Risk-assessment-Work-aloft-version-1.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
