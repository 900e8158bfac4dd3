import { Row, Section } from '../../components';
import { Thumbnail } from './Thumbnail';
import { useAttachments } from './useAttachments';

/** A record's photos and files, under a heading if given one. It draws nothing when there are none. */
export function AttachmentStrip({ parentId, title }: { parentId: string; title?: string }) {
  const attachments = useAttachments(parentId);
  if (!attachments?.length) return null;
  const strip = (
    <Row gap="sm" wrap>
      {attachments.map((file) => (
        <Thumbnail key={file.id} file={file} />
      ))}
    </Row>
  );
  return title ? <Section title={title}>{strip}</Section> : strip;
}
