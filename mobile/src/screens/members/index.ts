export { InviteScreen } from './InviteScreen';
export { MemberFormScreen } from './MemberFormScreen';
export { MemberScreen } from './MemberScreen';
export { MembersScreen } from './MembersScreen';
