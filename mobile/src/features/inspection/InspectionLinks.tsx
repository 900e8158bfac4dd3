import { useNavigation } from '@react-navigation/native';
import type { Vessel } from '@sternlight/domain';
import { FieldRow, MenuGroup, MenuRow } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useMayInspect } from './access';
import { beginInspection } from './queries';

/** The dashboard's way to the readiness check and the pack. */
export function InspectionLinks({ vessel }: { vessel: Vessel }) {
  const { id: vesselId, archived } = vessel;
  const { t } = useTranslation(['inspection', 'inspectionPack']);
  const navigation = useNavigation();
  const { compact } = useLayout();
  const today = useToday();
  if (!useMayInspect(vesselId)) return null;

  const readiness = !archived && (
    <MenuRow
      icon="clipboard-outline"
      label={t('title')}
      caption={t('hint')}
      onPressIn={() => beginInspection({ vessel, today, until: today })}
      onPress={() => navigation.navigate('Readiness', { vesselId })}
    />
  );
  const pack = (
    <MenuRow
      icon="documents-outline"
      label={t('inspectionPack:title')}
      caption={t('inspectionPack:hint')}
      onPress={() => navigation.navigate('InspectionPack', { vesselId })}
    />
  );
  return compact || archived ? (
    <MenuGroup>
      {readiness}
      {pack}
    </MenuGroup>
  ) : (
    <FieldRow>
      <MenuGroup>{readiness}</MenuGroup>
      <MenuGroup>{pack}</MenuGroup>
    </FieldRow>
  );
}
