import { MAIL_LINK_PATHS } from '@sternlight/domain';
import type { AccountsParams, SignedOutParams } from '../../types/routes/accounts';
import { defineRoutes } from '../defineRoutes';

const screens = () => import('../../screens/accounts');

const pathOf = (link: keyof typeof MAIL_LINK_PATHS) => MAIL_LINK_PATHS[link].slice(1);

/** These are in both lists, so a mailed link opens whether or not anyone is signed in. */
const mailed = {
  MagicLink: pathOf('signIn'),
  ResetPassword: pathOf('reset'),
  ConfirmEmail: pathOf('confirm'),
  Join: pathOf('join'),
  ArrivalPin: 'sign-in/pin',
  CreateOrJoin: 'create-or-join',
  CreateOrganisation: 'sign-up',
};

export const signedOutRoutes = defineRoutes<keyof SignedOutParams>(screens, {
  ...mailed,
  Welcome: 'welcome',
  SignIn: 'sign-in',
  Unlock: 'unlock/:memberId',
});

export const accountsRoutes = defineRoutes<keyof AccountsParams>(screens, {
  ...mailed,
  Account: 'account',
  ChoosePin: 'account/pin',
  ChangePassword: 'account/password',
});
