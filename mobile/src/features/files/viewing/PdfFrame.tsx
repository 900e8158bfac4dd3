import { useAssets } from 'expo-asset';
import { useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import viewerPage from '../../../../pdf-viewer/dist/pdf-viewer.html';
import type { FrameProps, FromViewer } from './messages';

const MOST_RESTARTS = 3;

/** The viewer's page in a web view. Android's cannot draw a PDF by itself. */
export function PdfFrame({ ref, title, onMessage }: FrameProps) {
  const view = useRef<WebView>(null);
  const [assets, failure] = useAssets(viewerPage);
  // A phone that is short of memory ends the page's process, and only a new web view recovers.
  const [starts, setStarts] = useState(0);
  const restart = () =>
    starts < MOST_RESTARTS ? setStarts(starts + 1) : onMessage({ type: 'failed' });
  useImperativeHandle(ref, () => ({
    send: (message) => view.current?.postMessage(JSON.stringify(message)),
  }));

  if (failure) throw failure;
  const uri = assets?.[0]?.localUri;
  if (!uri) return null;
  return (
    <WebView
      key={starts}
      ref={view}
      aria-label={title}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      style={{ backgroundColor: 'transparent' }}
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data) as FromViewer)}
      onError={() => onMessage({ type: 'failed' })}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
    />
  );
}
