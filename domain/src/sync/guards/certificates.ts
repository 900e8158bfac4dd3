import { refuse, refuseFuture, type Guards } from '../guard.ts';

export const certificatesGuards: Guards = {
  certificates({ before, after }, context) {
    if (!before && after.renewsId) {
      if (after.renewsId === after.id) {
        refuse('invalid', 'A certificate cannot renew itself.', 'renewsId');
      }
      const renewed =
        context.get('certificates', after.renewsId) ??
        refuse('missing', 'The certificate this renews has not reached the server.', 'renewsId');
      if (renewed.memberId !== after.memberId) {
        refuse('not_permitted', 'A renewal has the same holder as the one it renews.', 'renewsId');
      }
    }
    refuseFuture(after.issuedAt, 'issuedAt', context);
  },
};
