import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { useHandIns } from './handIns';

/** A banner for each member whose handed-in work waits for a decision, or for `memberId` alone. */
export function HandInNotices({ memberId }: { memberId?: string }) {
  const { t } = useTranslation('members', { keyPrefix: 'handIns' });
  const navigation = useNavigation();
  const { nameOf } = useViewer();
  const authors = useHandIns().data?.map((handIn) => handIn.memberId) ?? [];

  return [...new Set(authors)]
    .filter((id) => id === (memberId ?? id))
    .map((id) => (
      <Notice
        key={id}
        tone="amber"
        icon="file-tray-full"
        title={t('waiting', {
          name: nameOf(id),
          count: authors.filter((author) => author === id).length,
        })}
        message={t('waitingHint')}
        action={{
          label: t('review'),
          onPress: () => navigation.navigate('HandIns', { memberId: id }),
        }}
      />
    ));
}
