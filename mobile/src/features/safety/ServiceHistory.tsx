import {
  formatDate,
  removing,
  restoringLabel,
  type SafetyItem,
  type SafetyService,
} from '@sternlight/domain';
import { View } from 'react-native';
import { Button, Card, confirm, notify, Row, Section, Stack, Text } from '../../components';
import { save } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { useServices } from './queries';
import { ServiceRow } from './ServiceRow';
import { useFirstFew } from './useFirstFew';

/** An item's services and replacements. A mistaken one is voided, and stays in view. */
export function ServiceHistory({ item }: { item: SafetyItem }) {
  const { t } = useTranslation('safety');
  const { can } = useViewer();
  const history = useServices(item.id);
  const { shown, showAll } = useFirstFew(history);
  if (!history) return null;

  const voidOne = async (service: SafetyService) => {
    const agreed = await confirm({
      title: t('history.voidTitle'),
      message: t('history.voidMessage'),
      confirmLabel: t('history.void'),
      danger: true,
    });
    if (!agreed) return;
    const standing = history.filter(({ deleted }) => !deleted);
    await save(removing('safetyServices', service.id), ...restoringLabel(item, service, standing));
    notify.success(t('history.voided'));
  };

  return (
    <Section title={t('history.title')} action={showAll}>
      <Card>
        <View>
          {history.length === 0 && <Text tone="muted">{t('history.empty')}</Text>}
          {shown.map((service) => (
            <Row key={service.id} gap="xs" style={{ alignItems: 'flex-start' }}>
              <Stack grow>
                <ServiceRow service={service} last={service === shown.at(-1)} />
              </Stack>
              {!service.deleted && can('remove', 'safetyServices', service) && (
                <Button
                  variant="quiet"
                  label={t('history.void')}
                  accessibleName={t('history.voidOne', { date: formatDate(service.doneAt) })}
                  onPress={() => voidOne(service)}
                />
              )}
            </Row>
          ))}
        </View>
      </Card>
    </Section>
  );
}
