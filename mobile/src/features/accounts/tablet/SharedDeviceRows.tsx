import { useNavigation } from '@react-navigation/native';
import { confirm, MenuGroup, MenuRow } from '../../../components';
import { useTranslation } from '../../../i18n';
import { CAN_SHARE } from '../../../services/sharing/pins';
import { useSession } from '../../../store/session';
import { lockDevice, stopSharing } from '../../../store/sharing';

/** Turns sharing of a phone or tablet on and off, and hands it to the next person. */
export function SharedDeviceRows() {
  const { t } = useTranslation('accounts', { keyPrefix: 'shared' });
  const navigation = useNavigation();
  const count = useSession(({ sharers }) => sharers.length);
  if (!CAN_SHARE) return null;

  const toPin = () => navigation.navigate('ChoosePin');
  async function askToStop() {
    const question = { title: t('stopQuestion'), message: t('stopEffect') };
    if (await confirm({ ...question, confirmLabel: t('stopConfirm') })) await stopSharing();
  }

  return count === 0 ? (
    <MenuGroup title={t('group')}>
      <MenuRow
        icon="tablet-landscape-outline"
        label={t('start')}
        caption={t('startHint')}
        onPress={toPin}
      />
    </MenuGroup>
  ) : (
    <MenuGroup title={t('group')}>
      <MenuRow
        icon="swap-horizontal"
        label={t('lock')}
        caption={t('lockHint', { count })}
        chevron={false}
        onPress={lockDevice}
      />
      <MenuRow icon="keypad-outline" label={t('changePin')} onPress={toPin} />
      {count === 1 && (
        <MenuRow icon="lock-open-outline" label={t('stop')} chevron={false} onPress={askToStop} />
      )}
    </MenuGroup>
  );
}
