import type { ReactNode } from 'react';
import { Blank, Screen } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';

/** Shows a screen to those who manage members. Anyone else who opens its URL is told why not. */
export function ManagersOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['members', 'common']);
  if (useViewer().can('edit', 'members')) return children;
  return (
    <Screen title={t('title')}>
      <Blank
        icon="lock-closed-outline"
        title={t('common:failure.notPermitted')}
        message={t('managersOnly')}
      />
    </Screen>
  );
}
