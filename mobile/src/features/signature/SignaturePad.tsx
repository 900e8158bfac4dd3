import { penPath, type PenStroke } from '@sternlight/domain';
import type { Dispatch, SetStateAction } from 'react';
import { Keyboard, Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Svg } from 'react-native-svg';
import { Button, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { PenLine } from './Ink';

interface Props {
  strokes: readonly PenStroke[];
  onChange: Dispatch<SetStateAction<readonly PenStroke[]>>;
  invalid: boolean;
  low: boolean;
}

const pointOf = ({ nativeEvent }: GestureResponderEvent) => ({
  x: nativeEvent.locationX,
  y: nativeEvent.locationY,
});

/** Takes strokes from a finger, pen or mouse. Plain responders need no gesture root in a modal. */
export function SignaturePad({ strokes, onChange, invalid, low }: Props) {
  const { t } = useTranslation('signature');
  const styles = useStyles();

  const begin = (event: GestureResponderEvent) => {
    const point = pointOf(event);
    onChange((drawn) => [...drawn, [point, point]]);
  };
  const extend = (event: GestureResponderEvent) => {
    const point = pointOf(event);
    onChange((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), point]]);
  };

  return (
    <View style={[styles.pad, low && styles.low, invalid && styles.invalid]}>
      <View style={styles.baseline}>
        <Text variant="caption" tone="muted">
          {t('padHint')}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('pad')}
        style={[StyleSheet.absoluteFill, styles.glass]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderMove={extend}
        onResponderRelease={() => Keyboard.dismiss()}
      >
        <Svg width="100%" height="100%">
          {strokes.length > 0 && <PenLine path={penPath(strokes)} width={2.5} />}
        </Svg>
      </View>
      {strokes.length > 0 && (
        <Button
          variant="quiet"
          label={t('clear')}
          onPress={() => onChange([])}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, target }) => ({
  pad: {
    height: 180,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.surfaceMuted,
    userSelect: 'none',
  },
  low: { height: 112 },
  invalid: { borderColor: tones.red.ink },
  baseline: {
    minHeight: target,
    justifyContent: 'center',
    marginHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.lineStrong,
  },
  // A phone measures a touch from the view under it, so the ink must never be that view.
  glass: { pointerEvents: 'box-only', ...(Platform.OS === 'web' && { touchAction: 'none' }) },
  clear: { position: 'absolute', right: space.xs, bottom: 0 },
}));
