import {
  columnLetters,
  HEADER_DEPTH,
  matchColumns,
  missingColumns,
  type Layout,
  type Register,
  type Sheet as Spreadsheet,
} from '@sternlight/domain/transfer';
import { useState } from 'react';
import { Button, FieldFrame, FieldRow, MenuGroup, MenuRow, Select, Sheet } from '../../components';
import { translateSentence, useTranslation } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';

const NOWHERE = -1;
const SAMPLE_LENGTH = 60;

const sampleOf = (cells: readonly (string | number | undefined)[]) =>
  inOneLine(...cells.map((cell) => String(cell ?? ''))).slice(0, SAMPLE_LENGTH);

interface Props {
  register: Register;
  sheet: Spreadsheet;
  layout: Layout;
  onDone: (layout: Layout) => void;
}

/** Lets the person say which row heads a sheet, and which column holds what. */
export function ColumnsSheet({ register, sheet: { name, rows }, onDone, ...props }: Props) {
  const { t } = useTranslation(['transfer', 'common']);
  const [layout, setLayout] = useState(props.layout);
  const { included, headerRow, places } = layout;
  const change = (changes: Partial<Layout>) => setLayout({ ...layout, ...changes });
  const missing = missingColumns(register, layout);

  const headerOptions = rows
    .slice(0, HEADER_DEPTH)
    .map((row, value) => ({
      value,
      label: t('row.number', { number: value + 1 }),
      caption: sampleOf(row),
    }))
    .filter(({ caption }) => caption);
  const placeOptions = (rows[headerRow] ?? []).map((heading, value) => ({
    value,
    label: inOneLine(columnLetters(value), String(heading)),
    caption: sampleOf(rows.slice(headerRow + 1, headerRow + 4).map((row) => row[value])),
  }));
  function place(key: string, chosen: number) {
    const others = Object.entries(places).filter(([other, at]) => other !== key && at !== chosen);
    change({
      places: Object.fromEntries(chosen === NOWHERE ? others : [...others, [key, chosen]]),
    });
  }

  const done = () => onDone(layout);
  return (
    <Sheet
      open
      broad
      title={name ? t('columns.of', { sheet: name }) : t('columns.title')}
      onClose={done}
      footer={<Button label={t('common:done')} onPress={done} />}
    >
      {!!name && (
        <MenuGroup>
          <MenuRow
            label={t('columns.include')}
            checked={included}
            onPress={() => change({ included: !included })}
          />
        </MenuGroup>
      )}
      {included && (
        <FieldRow least={240}>
          <FieldFrame label={t('columns.header')}>
            <Select
              label={t('columns.header')}
              options={headerOptions}
              value={headerRow}
              onChange={(row) =>
                change({ headerRow: row, places: matchColumns(rows[row] ?? [], register.columns) })
              }
            />
          </FieldFrame>
          {register.columns.map((column) => {
            const [label, invalid] = [translateSentence(column.title), missing.includes(column)];
            return (
              <FieldFrame
                key={column.key}
                label={label}
                error={invalid ? t('columns.needed') : undefined}
              >
                <Select
                  label={label}
                  invalid={invalid}
                  options={[{ value: NOWHERE, label: t('columns.none') }, ...placeOptions]}
                  placeholder={t('columns.none')}
                  value={places[column.key]}
                  onChange={(chosen) => place(column.key, chosen)}
                />
              </FieldFrame>
            );
          })}
        </FieldRow>
      )}
    </Sheet>
  );
}
