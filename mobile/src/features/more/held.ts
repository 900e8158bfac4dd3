import { may, TABLES, type Viewer } from '@sternlight/domain';
import { setStringAsync } from 'expo-clipboard';
import { confirm, notify } from '../../components';
import type { HeldOperation } from '../../database/repositories/outbox';
import { save, useLocal } from '../../hooks/useRecords';
import { i18n, translateSentence } from '../../i18n';
import { currentSession } from '../../store/session';
import { formatDateTime } from '../../utils/format';
import { describerOf, type EditInWords } from '../records/describe';
import { fieldLabel } from '../records/labels';

const HELD = 'heldOperations';
const t = i18n.getFixedT(null, 'more', 'attention');

/** A refused operation, in words. */
export interface HeldChange extends HeldOperation {
  parts: EditInWords[];
  /** What the server found wrong, a sentence each. */
  faults: string[];
}

/** Newest first. */
export const useHeldChanges = (): HeldChange[] | undefined =>
  useLocal([HELD], async (source) => {
    for (const table of [HELD, ...TABLES]) source.dependOn(table);
    const operations = await currentSession().replica.outbox.held();
    const describe = await describerOf(
      source,
      operations.flatMap(({ edits }) => edits),
    );
    return operations.map((operation) => {
      const parts = operation.edits.filter(({ foreseen }) => !foreseen).map(describe);
      const faults = operation.problems.map(({ field, message }) => {
        const [name = ''] = field.split('.');
        const culprit = operation.edits.find(({ fields }) => name in fields);
        const label = culprit && fieldLabel(culprit.table, name);
        return (label ? `${label}: ` : '') + translateSentence(message);
      });
      return { ...operation, parts, faults };
    });
  });

/** Rights can be granted later. What is invalid stays so, and what was missing is retried by itself. */
export const mayTryAgain = (viewer: Viewer, { reason, parts }: HeldChange): boolean =>
  reason === 'not_permitted' &&
  parts.every(({ edit: { table, create, deleted, fields }, record }) =>
    may(
      viewer,
      create ? 'create' : deleted ? 'remove' : 'edit',
      table,
      record,
      Object.keys(fields),
    ),
  );

async function takeOffList({ opId }: HeldChange): Promise<void> {
  const session = currentSession();
  await session.replica.outbox.dismiss(opId);
  session.announce([HELD]);
}

/** The server gives a known operation its first answer again, so this sends a new one. */
export async function tryAgain(change: HeldChange): Promise<void> {
  await save(...change.edits);
  await takeOffList(change);
  notify.info(t('sentAgain'));
}

export async function askToDismiss(change: HeldChange): Promise<void> {
  const question = { title: t('dismissTitle'), message: t('dismissMessage') };
  if (await confirm({ ...question, confirmLabel: t('dismissConfirm'), danger: true })) {
    await takeOffList(change);
  }
}

export async function copyContent({ madeAt, parts }: HeldChange): Promise<void> {
  const paragraphs = parts.map(({ what, subject, facts }) =>
    [what, subject, ...facts.map(({ label, value }) => `${label}: ${value}`)]
      .filter(Boolean)
      .join('\n'),
  );
  const copied = await setStringAsync([formatDateTime(madeAt), ...paragraphs].join('\n\n'));
  if (copied) notify.success(t('copied'));
  else notify.error(t('notCopied'));
}
