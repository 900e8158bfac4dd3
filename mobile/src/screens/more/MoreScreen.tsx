import Constants from 'expo-constants';
import { useEffect } from 'react';
import { Avatar, Card, MenuGroup, MenuRow, Pill, Row, Screen, Stack, Text } from '../../components';
import { SharedDeviceRows } from '../../features/accounts/tablet/SharedDeviceRows';
import { useOrganisation } from '../../features/fleet/useOrganisation';
import { askForRosterEarly } from '../../features/members/managing';
import { renameOrganisation } from '../../features/more/actions';
import { NeedsAttentionRow, SignOutGroup, SyncNowRow } from '../../features/more/rows';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { inOneLine } from '../../utils/inOneLine';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const { t } = useTranslation(['more', 'common']);
  const { me, can } = useViewer();
  const organisation = useOrganisation();
  const manages = can('edit', 'organisations');
  useEffect(() => void (manages && askForRosterEarly()), [manages]);

  return (
    <Screen narrow title={t('title')}>
      <Card>
        <Row gap="lg">
          <Avatar name={me.displayName} size={64} />
          <Stack grow gap="xs">
            <Text variant="heading">{me.displayName}</Text>
            <Text variant="caption" tone="muted">
              {inOneLine(me.rank, organisation?.name)}
            </Text>
            <Pill tone="accent" label={t(`common:roles.${me.role}`)} />
          </Stack>
        </Row>
      </Card>

      <SharedDeviceRows />

      {organisation && manages && (
        <MenuGroup title={t('groups.organisation')}>
          <MenuRow
            icon="people-outline"
            label={t('members')}
            caption={t('membersHint')}
            onPress={() => navigation.navigate('Members')}
          />
          <MenuRow
            icon="business-outline"
            label={t('rename.action')}
            onPress={() => renameOrganisation(organisation)}
          />
        </MenuGroup>
      )}

      <MenuGroup title={t('groups.you')}>
        <MenuRow
          icon="person-outline"
          label={t('account')}
          caption={t('accountHint')}
          onPress={() => navigation.navigate('Account')}
        />
        <MenuRow
          icon="ribbon-outline"
          label={t('certificates')}
          onPress={() => navigation.navigate('HolderCertificates', { memberId: me.id })}
        />
        <MenuRow
          icon="settings-outline"
          label={t('settings')}
          caption={t('settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
      </MenuGroup>

      <MenuGroup title={t('groups.sync')}>
        <SyncNowRow />
        <NeedsAttentionRow />
      </MenuGroup>

      <SignOutGroup />
      <Text variant="caption" tone="muted" centered>
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
