import { days, hours, minutes, normalizeIp } from '@nestjs/throttler';

/** So many times in `ttl` milliseconds, for whoever or whatever `key` names. */
export interface Limit {
  key: string;
  limit: number;
  ttl: number;
}

const atMost = (limit: number, ttl: number, ...key: string[]): Limit => ({
  key: key.join(' '),
  limit,
  ttl,
});

/** On each route that takes no access token, for each network address. */
export const OPEN_ROUTE_LIMIT = { limit: 300, ttl: minutes(1) };

/** On all the other routes together, for each member in each process. */
export const SIGNED_IN_LIMIT = { limit: 6000, ttl: minutes(1) };

/** In any JSON body: levels of nesting, entries in one list or object, and values in all. */
export const JSON_LIMITS = { depth: 32, entries: 10_000, values: 250_000 };

/**
 * A whole crew shares one network address, so limits on that are wide. The tight ones are on an
 * account, and the tightest also names the network, so that one stranger locks nobody out.
 */
export const limitOn = {
  wrongGuesses: (ip: string) => [atMost(200, minutes(15), 'guess', normalizeIp(ip))],

  wrongPasswords: (email: string, ip: string): Limit[] => [
    atMost(10, minutes(15), 'password', email, normalizeIp(ip)),
    atMost(30, minutes(15), 'password', email),
    ...limitOn.wrongGuesses(ip),
  ],

  mails: (purpose: string, email: string, ip: string) => [
    atMost(5, minutes(15), 'mail', purpose, email),
    atMost(300, hours(1), 'mail', normalizeIp(ip)),
  ],

  invites: (orgId: string, email: string) => [
    atMost(5, minutes(15), 'invite', orgId, email),
    atMost(1000, days(1), 'invite', orgId),
  ],
};
