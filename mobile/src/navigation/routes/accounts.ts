import type { AccountsParams, SignedOutParams } from '../../types/routes/accounts';
import { defineRoutes } from '../defineRoutes';

const screens = () => import('../../screens/accounts');

/** A screen that is in both lists opens from its link whether or not anyone is signed in. */
export const signedOutRoutes = defineRoutes<keyof SignedOutParams>(screens, {});

export const accountsRoutes = defineRoutes<keyof AccountsParams>(screens, {});
