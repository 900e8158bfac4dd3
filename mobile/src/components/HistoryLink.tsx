import { useNavigation } from '@react-navigation/native';
import type { Table } from '@sternlight/domain';
import { useTranslation } from '../i18n';
import { MenuGroup, MenuRow } from './Menu';

export interface HistoryLinkProps {
  table: Table;
  id: string;
}

/** Leads from a record to who changed it and when. */
export function HistoryLink({ table, id }: HistoryLinkProps) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon="time-outline"
        tone="neutral"
        label={t('title')}
        onPress={() => navigation.navigate('History', { table, recordId: id })}
      />
    </MenuGroup>
  );
}
