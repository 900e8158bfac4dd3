import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef } from 'react';
import viewerPage from '../../../../pdf-viewer/dist/pdf-viewer.html';
import type { FrameProps, FromViewer } from './messages';

export function PdfFrame({ ref, title, onMessage }: FrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    send: (message) => frame.current?.contentWindow?.postMessage(message, location.origin),
  }));

  useEffect(() => {
    const hear = ({ source, data }: MessageEvent<FromViewer>) => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    addEventListener('message', hear);
    return () => removeEventListener('message', hear);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={title}
      src={Asset.fromModule(viewerPage).uri}
      style={{ flex: 1, minHeight: 0, border: 0, colorScheme: 'light' }}
    />
  );
}
