import { useNavigation } from '@react-navigation/native';
import { MenuGroup, MenuRow } from '../../components';
import { useTranslation } from '../../i18n';

/** The two ways to become a member. */
export function WaysToStart() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon="ticket-outline"
        label={t('join.title')}
        caption={t('join.caption')}
        onPress={() => navigation.navigate('Join')}
      />
      <MenuRow
        icon="business-outline"
        label={t('create.title')}
        caption={t('create.caption')}
        onPress={() => navigation.navigate('CreateOrganisation')}
      />
    </MenuGroup>
  );
}
