import type { SignedInDevice } from '@sternlight/domain';
import { Button, confirm, MenuGroup, MenuRow, notify, Pill } from '../../components';
import { askServerAgain } from '../../hooks/useServerAnswer';
import { useTranslation } from '../../i18n';
import { formatAgo, formatDateTime } from '../../utils/format';
import { myAccount } from './account';

function DeviceRow({ device }: { device: SignedInDevice }) {
  const { t } = useTranslation('accounts', { keyPrefix: 'devices' });
  const name = device.deviceName ?? t('unnamed');
  const since = t('since', { when: formatDateTime(device.createdAt) });

  async function signOut() {
    const question = { title: t('question', { name }), message: t('effect') };
    if (!(await confirm({ ...question, confirmLabel: t('confirm'), danger: true }))) return;
    await myAccount().signOutDevice(device.id);
    notify.success(t('done', { name }));
    await askServerAgain();
  }

  return device.current ? (
    <MenuRow label={name} caption={since} value={<Pill tone="accent" label={t('current')} />} />
  ) : (
    <MenuRow
      label={name}
      caption={`${since}\n${t('used', { ago: formatAgo(device.lastUsedAt) })}`}
      value={
        <Button
          variant="danger"
          label={t('signOut')}
          accessibleName={t('signOutNamed', { name })}
          onPress={signOut}
        />
      }
    />
  );
}

/** Where the account is signed in, this device first. Any other can be signed out from here. */
export function DeviceList({ devices }: { devices: readonly SignedInDevice[] }) {
  const { t } = useTranslation('accounts');
  return (
    <MenuGroup title={t('devices.title')}>
      {[...devices]
        .sort((a, b) => Number(b.current) - Number(a.current))
        .map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
    </MenuGroup>
  );
}
