import { useNavigation } from '@react-navigation/native';
import type { Member } from '@sternlight/domain';
import { MenuGroup, MenuRow } from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n';

/** What is checked when someone joins, and handed over when they leave. */
export function MemberRecords({ member: { id: memberId, vesselIds } }: { member: Member }) {
  const { t } = useTranslation(['members', 'certificates', 'rest']);
  const navigation = useNavigation();
  const lastDay = useRecords('restDays', {
    where: { memberId },
    orderBy: 'date',
    descending: true,
    limit: 1,
  });
  const servedOn = [...vesselIds, ...(lastDay ?? []).map(({ vesselId }) => vesselId)];
  const vessels = useRecords('vessels')?.filter(({ id }) => servedOn.includes(id));
  return (
    <MenuGroup title={t('records')}>
      <MenuRow
        icon="ribbon-outline"
        label={t('certificates:theirs')}
        onPress={() => navigation.navigate('HolderCertificates', { memberId })}
      />
      {vessels?.map(({ id: vesselId, name }) => (
        <MenuRow
          key={vesselId}
          icon="moon-outline"
          label={t('rest:title')}
          caption={vessels.length > 1 ? name : undefined}
          onPress={() => navigation.navigate('RestMonth', { vesselId, memberId })}
        />
      ))}
    </MenuGroup>
  );
}
