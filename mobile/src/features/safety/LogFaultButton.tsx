import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components';
import { useTranslation } from '../../i18n';

export function LogFaultButton(params: { vesselId: string; itemId?: string }) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  return (
    <Button
      large
      icon="warning-outline"
      label={t('fault.log')}
      onPress={() => navigation.navigate('FaultForm', { ...params })}
    />
  );
}
