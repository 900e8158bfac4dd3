import { useNavigation } from '@react-navigation/native';
import { MenuGroup, MenuRow } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { areaViews } from './areas';

/** The everyday entries that this member may make aboard, each one tap away. */
export function QuickActions({ vesselId }: { vesselId: string }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const { can, me } = useViewer();
  const shortcuts = Object.values(areaViews)
    .flatMap((view) => view?.shortcuts ?? [])
    .filter(({ table }) => can('create', table, { vesselId, memberId: me.id }));
  return (
    <MenuGroup title={t('dashboard.quickActions')}>
      {shortcuts.map(({ icon, label, open }) => (
        <MenuRow
          key={label()}
          icon={icon}
          label={label()}
          onPress={() => open(navigation, vesselId)}
        />
      ))}
    </MenuGroup>
  );
}
