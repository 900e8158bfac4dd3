import { refuse, type Guards } from '../guard.ts';
import { guardFile } from './files.ts';

export const documentsGuards: Guards = {
  documents({ before, after }, context) {
    if (!before && after.originalId) {
      const original =
        context.get('documents', after.originalId) ??
        refuse('missing', 'The document this revises has not reached the server.', 'originalId');
      if (original.vesselId !== after.vesselId) {
        refuse('not_permitted', 'A revision stays with the vessel of its document.', 'vesselId');
      }
      if (original.originalId || after.revision <= original.revision) {
        refuse('invalid', 'A revision names the first one, and has a higher number.', 'originalId');
      }
    }
    guardFile('documents', { before, after }, context);
  },
};
