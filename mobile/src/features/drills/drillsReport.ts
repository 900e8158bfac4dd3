import {
  alphabetically,
  groupBy,
  type DrillSignature,
  type HeldDrill,
  type Vessel,
} from '@sternlight/domain';
import { i18n } from '../../i18n';
import type { Block, Piece, Report, Row } from '../../services/reports';
import { shipTime, type NameOf } from '../logbook/words';

const t = i18n.getFixedT(null, 'drills');

interface DrillsReportInput {
  vessel: Vessel;
  held: readonly HeldDrill[];
  signatures: readonly DrillSignature[];
  nameOf: NameOf;
}

const small = (text: string): Piece => ({ text, style: 'small' });

function rowOf({ type, record }: HeldDrill, signatures: DrillSignature[], nameOf: NameOf): Row {
  const attendance = record.attendeeIds.map((id) => {
    const [name, signature] = [nameOf(id), signatures.find(({ memberId }) => memberId === id)];
    return signature
      ? t('report.signed', { name, when: shipTime(signature.at, record) })
      : t('report.unsigned', { name });
  });
  return {
    cells: [
      small(shipTime(record.at, record)),
      {
        content: [
          { text: type.name, style: 'strong' },
          { text: type.source, style: 'note' },
        ],
      },
      small(t('minutes', { count: record.durationMin })),
      { content: [record.scenario, record.notes].filter(Boolean).map(small) },
      { content: attendance.sort(alphabetically).map(small) },
      small(nameOf(record.authorId)),
    ],
  };
}

/** The drills held on a vessel, with who took part in each and who has signed for it. */
export function drillsReport({ vessel, held, signatures, nameOf }: DrillsReportInput): Report {
  const title = t('report.name', { vessel: vessel.name });
  const signed = groupBy(signatures, ({ drillRecordId }) => drillRecordId);
  const table: Block = {
    kind: 'table',
    columns: [
      { title: t('record.at'), width: 102 },
      { title: t('record.type'), width: 120 },
      { title: t('record.duration'), width: 44, align: 'right' },
      { title: t('report.account') },
      { title: t('record.attendees'), width: 220 },
      { title: t('record.author'), width: 80 },
    ],
    rows: held.map((drill) => rowOf(drill, signed.get(drill.record.id) ?? [], nameOf)),
  };
  const blocks: Block[] = [
    held.length > 0 ? table : { kind: 'paragraph', text: t('history.empty') },
  ];
  const page = { orientation: 'landscape', footer: title } as const;
  return {
    title,
    sections: [{ ...page, title: t('history.title'), subject: vessel.name, blocks }],
  };
}
