import { crewOf } from '@sternlight/domain';
import type { PackPart } from '@sternlight/domain/inspection';
import { i18n } from '../../../i18n';
import type { Block, Fact, Section } from '../../../services/reports';
import { formatDateTime } from '../../../utils/format';
import { flagName } from '../../fleet/flags';
import type { Binder } from './binder';
import { sheet, spanOf, t } from './pieces';

async function particulars(binder: Binder): Promise<Fact[]> {
  const { source, vessel, members, making, nameOf } = binder;
  const [organisation] = await source.find('organisations');
  const masters = crewOf(vessel.id, members).filter(({ role }) => role === 'master');
  return [
    { label: i18n.t('fleet:fields.type'), value: i18n.t(`fleet:types.${vessel.type}`) },
    { label: i18n.t('fleet:fields.flag'), value: flagName(vessel.flag) },
    { label: i18n.t('fleet:fields.imo'), value: vessel.imo ?? '' },
    { label: t('cover.operator'), value: organisation?.name ?? '' },
    { label: t('cover.master'), value: masters.map(({ displayName }) => displayName).join(', ') },
    { label: t('period'), value: spanOf(binder) },
    { label: t('cover.madeBy'), value: nameOf(making.by) },
    { label: t('cover.made'), value: formatDateTime(making.now, 0) },
    { label: t('cover.synced'), value: making.syncedAt ? formatDateTime(making.syncedAt, 0) : '' },
  ];
}

/** Names the vessel and the period, and owns up to whatever the pack leaves out. */
export async function cover(binder: Binder, leftOut: readonly PackPart[]): Promise<Section> {
  const { waiting, silence } = binder.making;
  const parts = leftOut.map((part) => t(`parts.${part}`)).join(', ');
  const cautions = [
    parts && t('cover.leftOut', { parts }),
    waiting > 0 && t('cover.waiting', { count: waiting }),
    silence,
  ].flatMap((text): Block | [] => (text ? { kind: 'paragraph', style: 'strong', text } : []));

  return sheet(binder, {
    title: t('title'),
    subject: binder.vessel.name,
    blocks: [
      { kind: 'facts', columns: 3, facts: await particulars(binder) },
      { kind: 'paragraph', style: 'note', text: `${t('periodHint')}\n${t('cover.key')}` },
      ...cautions,
      { kind: 'space', height: 12 },
    ],
  });
}
