/** A flow by mail starts with an `email` at most, and goes on from `sentTo` or a link's `token`. */
type ByMail = { email?: string; sentTo?: string; token?: string } | undefined;

/** What a mailed link opens or leads on to, whether or not anyone is signed in. */
type MailedParams = {
  MagicLink: ByMail;
  ResetPassword: ByMail;
  ConfirmEmail: { token?: string } | undefined;
  Join: { code?: string } | undefined;
  ArrivalPin: undefined;
  CreateOrJoin: undefined;
  CreateOrganisation: undefined;
};

export type SignedOutParams = MailedParams & {
  Welcome: undefined;
  SignIn: undefined;
  Unlock: { memberId: string };
};

export type AccountsParams = MailedParams & {
  Account: undefined;
  ChoosePin: undefined;
  ChangePassword: undefined;
};
