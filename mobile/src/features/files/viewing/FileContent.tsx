import { useState } from 'react';
import { Platform } from 'react-native';
import { Blank } from '../../../components';
import type { KeptFile } from '../../../database/repositories/files';
import { useTranslation } from '../../../i18n';
import { shelf } from '../../../services/files/shelf';
import { familyOf, iconOf } from '../describe';
import { ImageView } from './ImageView';
import { PdfView } from './PdfView';

/** Shows a PDF or a picture. Anything else is handed to another app. */
export function FileContent({ file }: { file: KeptFile }) {
  const { t } = useTranslation('files');
  const [failed, setFailed] = useState(false);
  const family = familyOf(file);
  const Viewer = family === 'pdf' ? PdfView : family === 'image' && ImageView;
  if (Viewer && !failed) return <Viewer file={file} onFailure={() => setFailed(true)} />;
  return (
    <Blank
      icon={iconOf(file)}
      title={file.fileName}
      message={t(failed ? 'viewer.damaged' : 'viewer.otherApp')}
      action={{
        label: t(Platform.OS === 'web' ? 'download' : 'viewer.openElsewhere'),
        onPress: () => shelf.share(file),
      }}
    />
  );
}
