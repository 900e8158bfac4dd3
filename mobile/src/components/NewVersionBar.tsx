import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { useNewVersion } from '../services/updates';
import { makeStyles } from '../theme';
import { Notice } from './Notice';

/** Offers a reload once a newer web app has been downloaded. It covers nothing, and can wait. */
export function NewVersionBar() {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const { reload } = useNewVersion();
  if (!reload) return null;
  return (
    <View role="status" style={styles.bar}>
      <Notice
        icon="arrow-up-circle"
        title={t('newVersion.title')}
        message={t('newVersion.message')}
        action={{ label: t('newVersion.reload'), onPress: reload }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({ bar: { backgroundColor: tones.accent.tint } }));
