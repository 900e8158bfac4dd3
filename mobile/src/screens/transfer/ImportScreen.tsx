import { importing, type Line } from '@sternlight/domain/transfer';
import { useState, type ReactNode } from 'react';
import { MenuGroup, MenuRow, Screen } from '../../components';
import { saveImport } from '../../features/transfer/actions';
import { ChooseFile } from '../../features/transfer/ChooseFile';
import { Outcome, type Run } from '../../features/transfer/Outcome';
import { RegisterGate } from '../../features/transfer/RegisterGate';
import { Review } from '../../features/transfer/Review';
import type { OpenedFile } from '../../features/transfer/spreadsheets';
import type { Subject } from '../../features/transfer/useRegister';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { afterDrawing } from '../../utils/afterDrawing';
import { describeError } from '../../utils/format';
import { newId } from '../../utils/ids';

interface Props {
  subject: Subject;
  kindChoice: ReactNode;
  onHistory: () => void;
}

/** Choose a file, check its preview, watch it being saved, and read the summary. */
function ImportSteps({ subject, kindChoice, onHistory }: Props) {
  const { t } = useTranslation('transfer');
  const [file, setFile] = useState<OpenedFile>();
  const [run, setRun] = useState<Run>();

  function startOver() {
    setFile(undefined);
    setRun(undefined);
  }
  async function carryOut(fileName: string, lines: Line[]) {
    const importId = newId();
    const at = new Date().toISOString();
    setRun({ importId, progress: 0 });
    try {
      // Ten thousand rows take half a second to prepare, and the tap should show before that.
      await afterDrawing();
      const operations = importing(subject.table, lines, { importId, fileName, at, newId });
      await saveImport(operations, (progress) => setRun({ importId, progress }));
    } catch (error) {
      setRun({ importId, progress: 0, failure: describeError(error) });
    }
  }

  if (run) return <Outcome run={run} owner={subject.owner} onAnother={startOver} />;
  if (file) {
    return (
      <Review
        subject={subject}
        file={file}
        onAnother={startOver}
        onConfirmed={(lines) => void carryOut(file.name, lines)}
      />
    );
  }
  return (
    <Screen narrow title={t('import')} subtitle={subject.owner}>
      {kindChoice}
      <ChooseFile key={subject.kind} subject={subject} onOpened={setFile} />
      <MenuGroup>
        <MenuRow
          icon="time-outline"
          label={t('history.title')}
          caption={t('history.caption')}
          onPress={onHistory}
        />
      </MenuGroup>
    </Screen>
  );
}

export function ImportScreen({ route: { params }, navigation }: ScreenProps<'Import'>) {
  const { kind, ...scope } = params ?? {};
  return (
    <RegisterGate
      purpose="import"
      params={params}
      onKind={(kind) => navigation.setParams({ kind })}
    >
      {(subject, kindChoice) => (
        <ImportSteps
          {...{ subject, kindChoice }}
          onHistory={() => navigation.navigate('ImportHistory', scope)}
        />
      )}
    </RegisterGate>
  );
}
