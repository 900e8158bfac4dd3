import { useNavigation } from '@react-navigation/native';
import { pastImports } from '@sternlight/domain/transfer';
import { Blank, Button, Notice, ProgressBar, Screen } from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n';
import { PastImportCard } from './PastImportCard';

/** A confirmed import, and how far it has got. */
export interface Run {
  importId: string;
  /** From 0 to 1. */
  progress: number;
  failure?: string;
}

function Summary({ importId, failure }: Run) {
  const { t } = useTranslation('transfer');
  const [past] = pastImports(useRecords('importParts', { where: { importId } }) ?? []);
  const headline = past?.undone
    ? ({ icon: 'arrow-undo', tone: 'neutral', title: t('undo.done') } as const)
    : failure
      ? ({
          icon: 'alert-circle',
          tone: 'red',
          title: t('summary.stopped'),
          message: t('summary.stoppedHint'),
        } as const)
      : ({
          icon: 'checkmark-circle',
          tone: 'green',
          title: t('summary.title'),
          message: t('summary.hint'),
        } as const);
  return (
    <>
      <Blank {...headline} />
      {!!failure && <Notice tone="red" message={failure} />}
      {past && <PastImportCard past={past} />}
    </>
  );
}

export function Outcome({
  run,
  owner,
  onAnother,
}: {
  run: Run;
  owner: string;
  onAnother: () => void;
}) {
  const { t } = useTranslation(['transfer', 'common']);
  const navigation = useNavigation();
  const hasEnded = run.progress === 1 || !!run.failure;
  const footer = hasEnded && (
    <>
      <Button variant="quiet" label={t('review.another')} onPress={onAnother} />
      <Button large label={t('common:done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen narrow title={t('import')} subtitle={owner} footer={footer}>
      {hasEnded ? (
        <Summary {...run} />
      ) : (
        <>
          <Blank icon="push-outline" title={t('saving.title')} message={t('saving.hint')} />
          <ProgressBar label={t('saving.title')} value={run.progress} />
        </>
      )}
    </Screen>
  );
}
