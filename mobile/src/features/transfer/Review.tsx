import type { Line, Preview } from '@sternlight/domain/transfer';
import { useState } from 'react';
import {
  Button,
  confirm,
  ListScreen,
  Notice,
  RecordCard,
  Screen,
  Skeleton,
  useDiscardGuard,
} from '../../components';
import { i18n } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import { ColumnsSheet } from './ColumnsSheet';
import { Figures } from './Figures';
import { LineCard } from './LineCard';
import { Questions } from './Questions';
import { RowSheet } from './RowSheet';
import { SheetList } from './SheetList';
import type { OpenedFile } from './spreadsheets';
import { OUTCOMES, usePreview } from './usePreview';
import { useRegister, type Subject } from './useRegister';

const t = i18n.getFixedT(null, 'transfer');

const keyOf = ({ row, candidate }: Line) => `${row.id} ${candidate?.keys[0]}`;

function clearanceIn({ lines }: Preview): string {
  const count = lines.filter(({ clears }) => clears).length;
  return count > 0 ? t('review.clears', { count }) : '';
}

/** Asks once more only where rows would be left behind, or something overdue would be cleared. */
async function isConfirmed(preview: Preview): Promise<boolean> {
  const { add, update, problem } = preview.counts;
  const doubts = [clearanceIn(preview), problem > 0 && t('review.problems', { count: problem })];
  const message = doubts.filter(Boolean).join(' ');
  const title = t('review.confirmTitle', { count: add + update });
  return !message || confirm({ title, message, confirmLabel: t('import') });
}

interface Props {
  subject: Subject;
  file: OpenedFile;
  onAnother: () => void;
  onConfirmed: (lines: Line[]) => void;
}

export function Review({ subject, file, onAnother, onConfirmed }: Props) {
  const { vessel, kind, icon, owner } = subject;
  const register = useRegister(subject);
  const { preview, layouts, isEdited, arrange, answer, correct } = usePreview(register, file);
  const [openSheet, setOpenSheet] = useState(-1);
  const [openLine, setOpenLine] = useState<Line>();
  const confirmDiscard = useDiscardGuard(isEdited);

  const frame = { narrow: true, title: t('import'), subtitle: owner };
  if (!register || !preview) {
    return (
      <Screen {...frame}>
        <Skeleton />
      </Screen>
    );
  }

  const { lines, questions, counts } = preview;
  const { add, update, same, skip, problem } = counts;
  const clearance = clearanceIn(preview);
  const header = (
    <>
      <RecordCard
        icon={icon}
        title={file.name}
        subtitle={inOneLine(t(`kinds.${kind}`), t('review.rows', { count: lines.length }))}
        footer={<Figures counts={{ add, update, skip: same + skip, problem }} />}
      />
      <SheetList register={register} sheets={file.sheets} layouts={layouts} onOpen={setOpenSheet} />
      <Questions questions={questions} register={register} vessel={vessel} onAnswer={answer} />
      {!!clearance && <Notice tone="amber" message={clearance} />}
    </>
  );
  const [sheet, layout] = [file.sheets[openSheet], layouts[openSheet]];
  return (
    <>
      <ListScreen
        {...frame}
        actions={[
          {
            label: t('review.another'),
            icon: 'document-attach-outline',
            onPress: async () => (await confirmDiscard()) && onAnother(),
          },
        ]}
        header={header}
        items={lines}
        keyOf={keyOf}
        filters={OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => ({
          label: t(`outcomes.${outcome}`),
          test: (line: Line) => line.outcome === outcome,
        }))}
        card={(line) => (
          <LineCard {...{ line, register, vessel }} onPress={() => setOpenLine(line)} />
        )}
        empty={{ icon: 'grid-outline', title: t('review.empty'), message: t('review.emptyHint') }}
        footer={
          <Button
            large
            label={t('review.confirm', { count: add + update })}
            disabled={add + update === 0}
            onPress={async () => (await isConfirmed(preview)) && onConfirmed(lines)}
          />
        }
      />
      {sheet && layout && (
        <ColumnsSheet
          {...{ register, sheet, layout }}
          onDone={(chosen) => {
            if (chosen !== layout) arrange(openSheet, chosen);
            setOpenSheet(-1);
          }}
        />
      )}
      {openLine && (
        <RowSheet
          line={openLine}
          columns={register.columns}
          onClose={() => setOpenLine(undefined)}
          onCorrect={(typed) => {
            correct(openLine.row.id, typed);
            setOpenLine(undefined);
          }}
        />
      )}
    </>
  );
}
