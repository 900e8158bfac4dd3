import { MenuGroup, MenuRow, Screen, Section, Segments } from '../../components';
import { NeedsAttentionRow, SignOutGroup } from '../../features/more/rows';
import { SyncCard } from '../../features/more/SyncCard';
import { useTranslation } from '../../i18n';
import { useSettings } from '../../store/settings';
import type { ScreenProps } from '../../types/routes';

const APPEARANCES = [
  { value: 'system', icon: 'contrast-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['more', 'alerts']);
  const { appearance, setAppearance } = useSettings();
  return (
    <Screen narrow title={t('settings')}>
      <Section title={t('groups.sync')}>
        <SyncCard />
      </Section>

      <MenuGroup title={t('alerts:title')}>
        <MenuRow
          icon="alarm-outline"
          label={t('alerts:reminders.title')}
          caption={t('alerts:reminders.hint')}
          onPress={() => navigation.navigate('Reminders')}
        />
      </MenuGroup>

      <Section title={t('appearance.title')}>
        <Segments
          label={t('appearance.title')}
          options={APPEARANCES.map((each) => ({ ...each, label: t(`appearance.${each.value}`) }))}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>

      <MenuGroup title={t('groups.device')}>
        <NeedsAttentionRow />
        <MenuRow
          icon="server-outline"
          label={t('storage')}
          caption={t('storageHint')}
          onPress={() => navigation.navigate('Storage')}
        />
      </MenuGroup>

      <SignOutGroup />
    </Screen>
  );
}
