import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ask, Blank } from '../../../components';
import type { KeptFile } from '../../../database/repositories/files';
import { useTranslation } from '../../../i18n';
import { shelf } from '../../../services/files/shelf';
import { useTheme } from '../../../theme';
import type { FrameHandle, FromViewer, ToViewer } from './messages';
import { Pager } from './Pager';
import { PdfFrame } from './PdfFrame';
import { Stage } from './Stage';

export function PdfView({ file, onFailure }: { file: KeptFile; onFailure: () => void }) {
  const { t } = useTranslation(['files', 'common']);
  const { colors } = useTheme();
  const frame = useRef<FrameHandle>(null);
  const [shown, setShown] = useState<Extract<FromViewer, { type: 'place' | 'locked' }>>();
  const send = (message: ToViewer) => frame.current?.send(message);

  function hear(message: FromViewer) {
    switch (message.type) {
      // The viewer may start afresh at any time, and then returns to the page that was being read.
      case 'ready':
        send({
          type: 'open',
          sizeBytes: file.sizeBytes,
          page: shown?.type === 'place' ? shown.page : 1,
        });
        return setShown(undefined);
      case 'read': {
        const { begin, end } = message;
        return void shelf
          .read(file, begin, end)
          .then((bytes) => send({ type: 'bytes', begin, bytes }), onFailure);
      }
      case 'failed':
        return onFailure();
      default:
        return setShown(message);
    }
  }

  async function unlock() {
    const password = await ask({
      title: t('viewer.locked'),
      label: t('viewer.password'),
      confirmLabel: t('viewer.unlock'),
    });
    if (password) send({ type: 'password', password });
  }

  return (
    <Stage
      onZoom={(factor) => send({ type: 'zoom', factor })}
      controls={
        shown?.type === 'place' && (
          <Pager {...shown} onGoTo={(page) => send({ type: 'goTo', page })} />
        )
      }
    >
      <PdfFrame ref={frame} title={file.fileName} onMessage={hear} />
      {!shown && (
        <ActivityIndicator
          size="large"
          aria-label={t('common:loading')}
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
      {shown?.type === 'locked' && (
        <View style={StyleSheet.absoluteFill}>
          <Blank
            icon="lock-closed-outline"
            title={t(shown.wrong ? 'viewer.wrongPassword' : 'viewer.locked')}
            action={{ label: t('viewer.enterPassword'), onPress: unlock }}
          />
        </View>
      )}
    </Stage>
  );
}
