import { voidingReading, type EngineHoursReading } from '@sternlight/domain';
import { memo } from 'react';
import { Button, Card, confirm, notify, Pill, Row, Stack, Text } from '../../components';
import { save } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { formatDateTime, formatHours } from '../../utils/format';

export const ReadingRow = memo(function ReadingRow({ reading }: { reading: EngineHoursReading }) {
  const { at, authorId, completionId, logEntryId, deleted, updatedBy, updatedAt } = reading;
  const { t } = useTranslation('maintenance');
  const { can, nameOf } = useViewer();
  const styles = useStyles();
  const hours = formatHours(reading.hours);

  async function voidIt() {
    const message = t(completionId ? 'engine.voidWithCompletion' : 'engine.voidMessage');
    const title = t('engine.voidTitle');
    if (!(await confirm({ title, message, confirmLabel: t('engine.voidConfirm'), danger: true })))
      return;
    await save(...voidingReading(reading));
    notify.success(t('engine.readingVoided'));
  }

  return (
    <Card style={styles.card}>
      <Stack grow gap="xs">
        <Row gap="sm" wrap>
          <Text
            variant="strong"
            tone={deleted ? 'muted' : 'default'}
            style={deleted && styles.struck}
          >
            {hours}
          </Text>
          {reading.meterReplaced && <Pill tone="info" label={t('engine.newMeter')} />}
          {!!completionId && <Pill label={t('engine.fromCompletion')} />}
          {!!logEntryId && <Pill label={t('engine.fromLog')} />}
        </Row>
        <Text variant="caption" tone="muted">
          {[formatDateTime(at), nameOf(authorId)].join(' · ')}
        </Text>
        {deleted && (
          <Text variant="caption" tone="red">
            {t('voidedBy', { name: nameOf(updatedBy), when: formatDateTime(updatedAt) })}
          </Text>
        )}
      </Stack>
      {!deleted && can('remove', 'engineHoursReadings', reading) && (
        <Button
          variant="quiet"
          label={t('void')}
          accessibleName={t('engine.voidOne', { hours })}
          onPress={voidIt}
        />
      )}
    </Card>
  );
});

const useStyles = makeStyles(({ space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
  struck: { textDecorationLine: 'line-through' },
}));
