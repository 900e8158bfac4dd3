export { attachmentEdits } from './attachmentEdits';
export { AttachmentField } from './AttachmentField';
export { AttachmentStrip } from './AttachmentStrip';
