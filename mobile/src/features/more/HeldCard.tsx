import { Button, LevelPill, Notice, RecordCard, Row, Stack } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { EditList } from '../records/EditList';
import { askToDismiss, copyContent, mayTryAgain, tryAgain, type HeldChange } from './held';

/** One refused change: what it was, why it was refused, what it held, and what can be done. */
export function HeldCard({ change }: { change: HeldChange }) {
  const { t } = useTranslation(['more', 'common']);
  const { viewer } = useViewer();
  const { parts, faults, reason, madeAt } = change;
  const level = reason === 'missing' ? 'amber' : 'red';

  return (
    <RecordCard
      title={parts[0]?.what ?? ''}
      subtitle={formatDateTime(madeAt)}
      pill={<LevelPill level={level} label={t(`attention.reasons.${reason}`)} />}
      footer={
        <Stack gap="lg">
          <Notice
            tone="neutral"
            title={faults.join('\n')}
            message={t(`attention.advice.${reason}`)}
          />
          <EditList parts={parts} />
          <Row gap="sm" wrap>
            {mayTryAgain(viewer, change) && (
              <Button
                variant="secondary"
                icon="refresh"
                label={t('common:retry')}
                onPress={() => tryAgain(change)}
              />
            )}
            <Button
              variant="secondary"
              icon="copy-outline"
              label={t('attention.copy')}
              onPress={() => copyContent(change)}
            />
            <Button
              variant="danger"
              label={t('attention.dismiss')}
              onPress={() => askToDismiss(change)}
            />
          </Row>
        </Stack>
      }
    />
  );
}
