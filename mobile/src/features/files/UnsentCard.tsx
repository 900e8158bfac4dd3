import { Button, RecordCard, Row, Text } from '../../components';
import type { UnsentFile } from '../../database/repositories/files';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n';
import { discard } from '../../services/files/kept';
import { currentSession } from '../../store/session';
import { confirmLoss } from './confirmLoss';
import { describeFile, iconOf } from './describe';
import { StandingPill } from './StandingPill';

/** A file that only this device has. One whose record is gone can still be opened and saved. */
export function UnsentCard({ file }: { file: UnsentFile }) {
  const { t } = useTranslation(['files', 'common']);
  const navigation = useStackNavigation();
  const card = { icon: iconOf(file), title: file.fileName, subtitle: describeFile(file) };
  const open = () => navigation.navigate('File', { fileId: file.id });
  if (!file.stranded)
    return <RecordCard {...card} pill={<StandingPill file={file} />} onPress={open} />;

  async function remove() {
    if (await confirmLoss(file)) await discard(currentSession(), file.state, [file.id]);
  }
  const footer = (
    <>
      <Text variant="caption">{t('storage.stranded')}</Text>
      <Row gap="sm" wrap>
        <Button variant="secondary" label={t('storage.view')} onPress={open} />
        <Button variant="danger" label={t('common:delete')} onPress={remove} />
      </Row>
    </>
  );
  return <RecordCard {...card} tone="amber" footer={footer} />;
}
