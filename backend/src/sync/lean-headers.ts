import type { RequestHandler } from 'express';

/** These tell a browser how to treat a page, and mean nothing on JSON that needs a token. */
const FOR_PAGES = [
  'Content-Security-Policy',
  'Cross-Origin-Opener-Policy',
  'Origin-Agent-Cluster',
  'Referrer-Policy',
  'X-DNS-Prefetch-Control',
  'X-Download-Options',
  'X-Frame-Options',
  'X-Permitted-Cross-Domain-Policies',
  'X-XSS-Protection',
];
const FOR_OTHER_SITES = ['Access-Control-Allow-Credentials', 'Access-Control-Expose-Headers'];

/** They would be half of each reply to an idle device, on a link that is paid for by the byte. */
export const leanHeaders: RequestHandler = (request, response, next) => {
  for (const name of FOR_PAGES) response.removeHeader(name);
  if (!request.headers.origin) for (const name of FOR_OTHER_SITES) response.removeHeader(name);
  next();
};
