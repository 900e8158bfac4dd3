import {
  missingColumns,
  unusedColumns,
  type Layout,
  type Register,
  type Sheet,
} from '@sternlight/domain/transfer';
import { MenuGroup, MenuRow } from '../../components';
import { i18n, translateSentence } from '../../i18n';

const t = i18n.getFixedT(null, 'transfer');

function standingOf(register: Register, sheet: Sheet, layout: Layout) {
  if (!layout.included) {
    return { icon: 'remove-circle-outline', tone: 'neutral', caption: t('columns.off') } as const;
  }
  const titles = missingColumns(register, layout)
    .map(({ title }) => translateSentence(title))
    .join(', ');
  if (titles) {
    return {
      icon: 'alert-circle-outline',
      tone: 'red',
      caption: t('columns.missing', { titles }),
    } as const;
  }
  const headings = unusedColumns(sheet, layout).join(', ');
  const matched = t('columns.matched', {
    count: Object.keys(layout.places).length,
    row: layout.headerRow + 1,
  });
  return headings
    ? ({
        icon: 'warning-outline',
        tone: 'amber',
        caption: `${matched}\n${t('columns.unused', { headings })}`,
      } as const)
    : ({ icon: 'checkmark-circle-outline', tone: 'green', caption: matched } as const);
}

interface Props {
  register: Register;
  sheets: readonly Sheet[];
  layouts: readonly Layout[];
  onOpen: (index: number) => void;
}

/** How each sheet of the file is read, and which of its columns are not. */
export function SheetList({ register, sheets, layouts, onOpen }: Props) {
  const several = sheets.length > 1;
  return (
    <MenuGroup title={several ? t('review.sheets') : undefined}>
      {sheets.map(
        (sheet, index) =>
          layouts[index] && (
            <MenuRow
              key={index}
              label={several ? sheet.name : t('columns.title')}
              {...standingOf(register, sheet, layouts[index])}
              onPress={() => onOpen(index)}
            />
          ),
      )}
    </MenuGroup>
  );
}
