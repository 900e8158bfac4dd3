import { Button, Facts, LevelPill, Notice, RecordCard, Row, Stack, Text } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { askToDismiss, copyContent, mayTryAgain, tryAgain, type HeldChange } from './held';

/** An import is one operation of hundreds of records. Copy gives them all. */
const MOST_PARTS = 5;
/** The characters that fit in half a row. */
const SHORT_VALUE = 24;

/** One refused change: what it was, why it was refused, what it held, and what can be done. */
export function HeldCard({ change }: { change: HeldChange }) {
  const { t } = useTranslation(['more', 'common']);
  const { viewer } = useViewer();
  const { parts, faults, reason, madeAt } = change;
  const level = reason === 'missing' ? 'amber' : 'red';

  const content = parts.slice(0, MOST_PARTS).map(({ what, subject, facts }, index) => (
    <Stack key={index} gap="sm">
      {index > 0 && (
        <Text variant="overline" tone="muted">
          {what}
        </Text>
      )}
      {!!subject && <Text variant="strong">{subject}</Text>}
      {facts.length > 0 && (
        <Facts items={facts.map((fact) => ({ ...fact, full: fact.value.length > SHORT_VALUE }))} />
      )}
    </Stack>
  ));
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
          {content}
          {parts.length > MOST_PARTS && (
            <Text tone="muted">{t('attention.andMore', { count: parts.length - MOST_PARTS })}</Text>
          )}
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
