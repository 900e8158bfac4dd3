import { MenuGroup, MenuRow, Sheet, type IconName } from '../../components';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n';
import { STARTER_NAMES, starterDraft, type StarterName } from './starters';

const ICONS: Record<StarterName, IconName> = {
  aloft: 'arrow-up-circle-outline',
  overSide: 'help-buoy-outline',
  enclosedSpace: 'cube-outline',
  hotWork: 'flame-outline',
  bunkering: 'water-outline',
  tender: 'boat-outline',
  mooring: 'link-outline',
};

/** Asks what a new assessment starts from. */
export function StarterSheet({ vesselId, onClose }: { vesselId: string; onClose: () => void }) {
  const { t } = useTranslation('risk');
  const navigation = useStackNavigation();
  const start = (starter?: StarterName) => {
    onClose();
    navigation.navigate('NewRiskAssessment', { vesselId, ...(starter && { starter }) });
  };
  return (
    <Sheet open title={t('add')} onClose={onClose}>
      <MenuGroup>
        <MenuRow
          icon="document-outline"
          label={t('starters.blank')}
          caption={t('starters.blankHint')}
          onPress={() => start()}
        />
      </MenuGroup>
      <MenuGroup title={t('starters.heading')}>
        {STARTER_NAMES.map((name) => (
          <MenuRow
            key={name}
            icon={ICONS[name]}
            label={starterDraft(name).title}
            onPress={() => start(name)}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
