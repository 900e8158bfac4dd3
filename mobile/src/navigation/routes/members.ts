import type { MembersParams } from '../../types/routes/members';
import { defineRoutes } from '../defineRoutes';

export const membersRoutes = defineRoutes<keyof MembersParams>(
  () => import('../../screens/members'),
  {
    Members: 'members',
    Invite: 'members/invite',
    Member: 'members/:memberId',
    MemberForm: 'members/:memberId/edit',
  },
);
