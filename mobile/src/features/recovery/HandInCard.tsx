import { Button, Notice, RecordCard, Row, Stack } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { EditList } from '../records/EditList';
import type { HandedIn } from './handIns';

interface Props {
  item: HandedIn;
  /** Why the server would not apply it, after an attempt to accept it. */
  refusal?: string;
  onAccept: () => unknown;
  onDecline: () => unknown;
}

export function HandInCard({ item, refusal, onAccept, onDecline }: Props) {
  const { t } = useTranslation('members', { keyPrefix: 'handIns' });
  return (
    <RecordCard
      title={item.parts[0]?.what ?? t('unreadable')}
      subtitle={formatDateTime(item.stamp)}
      footer={
        <Stack gap="lg">
          <EditList parts={item.parts} />
          {!item.acceptable && <Notice tone="neutral" message={t('signature')} />}
          {refusal !== undefined && <Notice tone="red" title={t('refused')} message={refusal} />}
          <Row gap="sm" wrap>
            {item.acceptable && (
              <Button variant="secondary" icon="checkmark" label={t('accept')} onPress={onAccept} />
            )}
            <Button variant="danger" label={t('decline')} onPress={onDecline} />
          </Row>
        </Stack>
      }
    />
  );
}
