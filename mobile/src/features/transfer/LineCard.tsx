import type { Fields, Vessel } from '@sternlight/domain';
import type { Line, Register } from '@sternlight/domain/transfer';
import { Pill, RecordCard, Stack, Text } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { i18n, translateSentence } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import { describeFields, describeValue, withoutBlanks } from '../records/values';

const t = i18n.getFixedT(null, 'transfer');

const LOOKS = {
  problem: { tone: 'red', icon: 'alert-circle' },
  add: { tone: 'green', icon: 'add-circle' },
  update: { tone: 'accent', icon: 'sync-circle' },
  same: { tone: 'neutral', icon: 'checkmark-circle' },
  skip: { tone: 'neutral', icon: 'remove-circle' },
} as const;

/** The card's title and subtitle say these already. */
const TITLES = ['title', 'name', 'equipment'];

export const placeOf = ({ page, number }: Line['row']) =>
  inOneLine(page.machine, t('row.number', { number }));

interface Props {
  line: Line;
  register: Register;
  vessel: Vessel | null;
  onPress: () => void;
}

/** One row of the preview: what it will do, in the values that were understood. */
export function LineCard({ line, register: { table, columns }, vessel, onPress }: Props) {
  const { row, outcome, fields, problems, notes } = line;
  const { nameOf } = useViewer();
  const before: Fields = { ...line.existing?.cells };
  const setting = { table, record: fields, vessel: vessel ?? undefined, titleOf: nameOf };

  const isUpdate = outcome === 'update';
  const facts = describeFields(isUpdate ? fields : withoutBlanks(fields), setting)
    .filter(({ field }) => !TITLES.includes(field) && fields[field] !== before[field])
    .map(({ field, label, value }) =>
      isUpdate
        ? t('row.change', { label, value, before: describeValue(field, before[field], setting) })
        : t('row.fact', { label, value }),
    )
    .join('\n');
  const remarks = [
    ...(facts ? [{ text: facts, tone: 'default' as const }] : []),
    ...problems.map(({ column, cell, value, message }) => {
      const heading = translateSentence(columns.find(({ key }) => key === column)?.title ?? '');
      const where = inOneLine(cell, heading, value && `“${value}”`);
      return { text: `${where}\n${translateSentence(message)}`, tone: 'red' as const };
    }),
    ...notes.map((note) => ({
      text: translateSentence(note),
      tone: line.existing || line.clears ? ('amber' as const) : ('muted' as const),
    })),
  ];

  return (
    <RecordCard
      title={String(row.raw(columns[0].key) || (row.cells.find(Boolean) ?? ''))}
      subtitle={inOneLine(placeOf(row), String(row.raw('equipment') || row.raw('memberId')))}
      pill={<Pill {...LOOKS[outcome]} label={t(`outcomes.${outcome}`)} />}
      onPress={onPress}
      footer={
        remarks.length > 0 && (
          <Stack gap="xs">
            {remarks.map(({ text, tone }, index) => (
              <Text key={index} variant="caption" tone={tone} numberOfLines={12}>
                {text}
              </Text>
            ))}
          </Stack>
        )
      }
    />
  );
}
