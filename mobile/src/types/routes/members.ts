export type MembersParams = {
  Members: undefined;
  Invite: undefined;
  Member: { memberId: string };
  MemberForm: { memberId: string };
};
