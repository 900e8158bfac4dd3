import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { darkTheme } from '../../../theme/themes';
import { ThemeContext } from '../../../theme/useTheme';

interface Props {
  onPhoto: (uri: string) => void;
  onFailure: () => void;
  onClose: () => void;
}

function Camera({ onPhoto, onFailure, onClose }: Props) {
  const { t } = useTranslation(['files', 'common']);
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [lit, setLit] = useState(false);

  const shoot = () => {
    setReady(false);
    camera.current?.takePictureAsync().then(({ uri }) => onPhoto(uri), onFailure);
  };

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <CameraView
        ref={camera}
        facing="back"
        enableTorch={lit}
        onCameraReady={() => setReady(true)}
        onMountError={onFailure}
        style={styles.preview}
      />
      <View style={styles.controls}>
        <IconButton icon="close" label={t('common:close')} onPress={onClose} />
        <Touchable
          aria-label={t('camera.shutter')}
          disabled={!ready}
          onPress={shoot}
          style={[styles.ring, !ready && styles.waiting]}
        >
          <View style={styles.shutter} />
        </Touchable>
        <IconButton
          icon={lit ? 'flashlight' : 'flashlight-outline'}
          label={t(lit ? 'camera.lightOff' : 'camera.lightOn')}
          onPress={() => setLit(!lit)}
        />
      </View>
    </View>
  );
}

/** The camera over the whole screen, dark in either theme, with a light for bilges and lockers. */
export function Viewfinder(props: Props) {
  const { t } = useTranslation('files');
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('camera.title')}
      onRequestClose={props.onClose}
    >
      <ThemeContext value={darkTheme}>
        <Camera {...props} />
      </ThemeContext>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  preview: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: space.xl,
  },
  ring: { padding: space.xs, borderRadius: radius.pill, borderWidth: 3, borderColor: colors.ink },
  shutter: { width: 58, height: 58, borderRadius: radius.pill, backgroundColor: colors.ink },
  waiting: { opacity: 0.4 },
}));
