import { useNavigation } from '@react-navigation/native';
import { Card, RecordCard, Section, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { FaultPill } from './Pills';
import { useFaults } from './queries';
import { useFirstFew } from './useFirstFew';

/** An item's fault log. */
export function ItemFaults({ itemId }: { itemId: string }) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const faults = useFaults({ itemId });
  const { shown, showAll } = useFirstFew(faults);
  if (!faults) return null;
  return (
    <Section title={t('faults.log')} action={showAll}>
      {faults.length === 0 && (
        <Card>
          <Text tone="muted">{t('faults.noneOnItem')}</Text>
        </Card>
      )}
      {shown.map((judged) => (
        <RecordCard
          key={judged.fault.id}
          title={judged.fault.description}
          subtitle={formatDateTime(judged.fault.openedAt)}
          pill={<FaultPill judged={judged} />}
          onPress={() => navigation.navigate('Fault', { faultId: judged.fault.id })}
        />
      ))}
    </Section>
  );
}
