import type { PastImport } from '@sternlight/domain/transfer';
import { Button, Pill, RecordCard, Text } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { inOneLine } from '../../utils/inOneLine';
import { undoImport } from './actions';
import { Figures } from './Figures';
import { KINDS } from './kinds';

export function PastImportCard({ past }: { past: PastImport }) {
  const { fileName, added, updated, leftOut, undone, kept } = past;
  const { t } = useTranslation('transfer');
  const { can, nameOf } = useViewer();
  const view = KINDS.find(({ table }) => table === past.parentTable);
  const mayUndo = !undone && past.parts.every((part) => can('edit', 'importParts', part));
  return (
    <RecordCard
      icon={view?.icon}
      tone={undone ? 'neutral' : 'accent'}
      title={fileName}
      subtitle={inOneLine(
        view && t(`kinds.${view.kind}`),
        formatDateTime(past.at),
        nameOf(past.authorId),
      )}
      pill={undone && <Pill icon="arrow-undo" label={t('history.undone')} />}
      footer={
        <>
          <Figures counts={{ added, updated, leftOut }} />
          {kept > 0 && (
            <Text variant="caption" tone="muted" centered>
              {t('undo.kept', { count: kept })}
            </Text>
          )}
          {mayUndo && (
            <Button
              variant="secondary"
              icon="arrow-undo-outline"
              label={t('undo.action')}
              accessibleName={t('undo.named', { name: fileName })}
              onPress={() => undoImport(past)}
            />
          )}
        </>
      }
    />
  );
}
