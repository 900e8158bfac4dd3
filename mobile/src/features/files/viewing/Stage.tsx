import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components';
import { useTranslation } from '../../../i18n';
import { makeStyles } from '../../../theme';

const ZOOM_STEP = 1.4;

interface Props {
  children: ReactNode;
  controls?: ReactNode;
  onZoom: (factor: number) => void;
}

/** The ground on which a page or a picture lies, with its controls under the thumb. */
export function Stage({ children, controls, onZoom }: Props) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  return (
    <>
      <View style={styles.ground}>{children}</View>
      <View style={styles.bar}>
        {controls}
        <View style={styles.zoom}>
          <IconButton
            icon="remove"
            label={t('viewer.zoomOut')}
            onPress={() => onZoom(1 / ZOOM_STEP)}
          />
          <IconButton icon="add" label={t('viewer.zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, tones, space }) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: tones.neutral.tint },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xl,
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  zoom: { flexDirection: 'row' },
}));
