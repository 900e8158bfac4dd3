import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../i18n';

export function LogFaultButton(params: { vesselId: string; itemId?: string }) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const { wide } = useLayout();
  return (
    <Button
      large={!wide}
      icon="warning-outline"
      label={t('fault.log')}
      onPress={() => navigation.navigate('FaultForm', { ...params })}
    />
  );
}
