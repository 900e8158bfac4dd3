import { useNavigation } from '@react-navigation/native';
import { removing, type Table, type Target } from '@sternlight/domain';
import { confirm, notify, type ScreenAction } from '../../components';
import { save } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';

interface Words {
  title: string;
  message: string;
  done: string;
}

/** Makes a detail screen's Delete, for those who may: it asks, deletes and goes back. */
export function useDeleteAction(table: Table) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useViewer();
  return (record: Target & { id: string }, { done, ...question }: Words): ScreenAction | false =>
    can('remove', table, record) && {
      label: t('delete'),
      icon: 'trash-outline',
      variant: 'danger',
      async onPress() {
        if (!(await confirm({ ...question, confirmLabel: t('delete'), danger: true }))) return;
        await save(removing(table, record.id));
        notify.success(done);
        navigation.goBack();
      },
    };
}
