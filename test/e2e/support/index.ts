export { expect } from '@playwright/test';
export { test } from './fixtures.ts';
export { goOffline, goOnline } from './network.ts';
export { signIn } from './signIn.ts';
