import { Platform } from 'react-native';
import type { ScreenAction } from '../../components';
import type { KeptFile } from '../../database/repositories/files';
import { i18n } from '../../i18n';
import { shelf } from '../../services/files/shelf';

export const shareAction = (file: KeptFile): ScreenAction => ({
  ...(Platform.OS === 'web'
    ? { label: i18n.t('files:download'), icon: 'download-outline' }
    : { label: i18n.t('files:share'), icon: 'share-outline' }),
  onPress: () => shelf.share(file),
});
