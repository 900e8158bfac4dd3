import { useNavigation } from '@react-navigation/native';
import { LevelPill, MenuGroup, MenuRow } from '../../components';
import { useSyncLine } from '../../hooks/useSyncLine';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';
import { askToSignOut, syncAndTell } from './actions';

export function SyncNowRow() {
  const { t } = useTranslation('more');
  const caption = useSyncLine();
  return (
    <MenuRow
      icon="sync"
      label={t('sync.now')}
      caption={caption}
      chevron={false}
      onPress={syncAndTell}
    />
  );
}

export function NeedsAttentionRow() {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  const held = useSyncStatus((status) => status.held);
  return (
    <MenuRow
      icon="alert-circle-outline"
      label={t('attention.title')}
      value={held > 0 ? <LevelPill level="red" label={String(held)} /> : undefined}
      onPress={() => navigation.navigate('NeedsAttention')}
    />
  );
}

export function SignOutGroup() {
  const { t } = useTranslation('more');
  return (
    <MenuGroup>
      <MenuRow
        icon="log-out-outline"
        tone="red"
        label={t('signOut.action')}
        chevron={false}
        onPress={askToSignOut}
      />
    </MenuGroup>
  );
}
