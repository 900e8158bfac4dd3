import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMotion } from '../../../components/motion';
import type { KeptFile } from '../../../database/repositories/files';
import { Image } from '../Image';
import { useFileUri } from '../useKept';
import { Stage } from './Stage';

const MOST_ZOOM = 10;

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

/** A picture that can be pinched, dragged and zoomed, and never leaves the screen. */
export function ImageView({ file, onFailure }: { file: KeptFile; onFailure: () => void }) {
  const uri = useFileUri(file);
  const motion = useMotion();
  const [box, setBox] = useState({ width: 0, height: 0 });
  const [{ zoom, x, y }, setView] = useState({ zoom: 1, x: 0, y: 0 });
  if (!motion) return null;

  const move = (factor: number, right = 0, down = 0) =>
    setView((was) => {
      const zoom = clamp(was.zoom * factor, 1, MOST_ZOOM);
      const shifted = (from: number, by: number, side: number) =>
        clamp(side / 2 + ((from - side / 2) * zoom) / was.zoom + by, side * (1 - zoom), 0);
      return { zoom, x: shifted(was.x, right, box.width), y: shifted(was.y, down, box.height) };
    });
  const { Gesture, GestureDetector } = motion;
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => move(scaleChange)),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
  );

  return (
    <Stage onZoom={move}>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
          style={StyleSheet.absoluteFill}
        >
          <Image
            source={uri}
            alt={file.fileName}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            draggable={false}
            onError={onFailure}
            style={{
              flex: 1,
              transformOrigin: 'left top',
              transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
            }}
          />
        </View>
      </GestureDetector>
    </Stage>
  );
}
