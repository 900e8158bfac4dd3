import { useNavigation } from '@react-navigation/native';
import type { RegisterKind } from '@sternlight/domain/transfer';
import type { ScreenAction } from '../../components';
import { useTranslation } from '../../i18n';
import type { TransferScope } from '../../types/routes/transfer';

/** Import and Export, for a register's own screen. They load none of the spreadsheet code. */
export function useTransferActions(kind: RegisterKind, scope: TransferScope) {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const params = { ...scope, kind };
  return {
    importing: {
      label: t('import'),
      icon: 'push-outline',
      onPress: () => navigation.navigate('Import', params),
    },
    exporting: {
      label: t('export'),
      icon: 'download-outline',
      onPress: () => navigation.navigate('Export', params),
    },
  } satisfies Record<string, ScreenAction>;
}
