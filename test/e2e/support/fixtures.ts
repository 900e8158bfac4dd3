import { test as base, expect } from '@playwright/test';
import { launchServer } from '../../../dev/server.ts';
import { startMailCatcher } from '../../support/mail.ts';

export const test = base.extend({
  mailbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const mailbox = await startMailCatcher();
      await provide(mailbox);
      await mailbox.close();
    },
    { scope: 'worker' },
  ],

  /** A file changes its server's environment with `test.use({ serverSettings })`. */
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ mailbox, serverSettings }, provide) => {
      const server = await launchServer({
        SMTP_URL: mailbox.url,
        MAIL_FROM: 'sternlight@example.com',
        ...serverSettings,
      });
      await provide(server);
      await server.discard();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** Fails the test if a page of a watched context throws, or asks another origin for anything. */
  watch: async ({ server }, provide) => {
    const faults = [];
    await provide((context) => {
      context.on('weberror', (thrown) => faults.push(`Uncaught ${thrown.error().stack}`));
      context.on('request', (request) => {
        const { protocol, origin, href } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== server.url) faults.push(`Requested ${href}`);
      });
      return context;
    });
    expect(faults).toEqual([]);
  },

  context: ({ context, watch }, provide) => provide(watch(context)),

  /** Opens a page with storage and a network of its own, as on another person's device. */
  newDevice: async ({ browser, watch }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const context = watch(await browser.newContext(options));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
