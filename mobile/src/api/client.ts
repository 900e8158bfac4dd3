import type { ErrorReply, Session } from '@sternlight/domain';
import { create, isAxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { ApiError, failedWith, unreachable } from './errors';

const TIMEOUT_MS = 45_000;
const BEARER = 'Bearer ';

export type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

/** Where one member's tokens are kept. */
export interface TokenVault {
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** What a failed reply's body means. Only our own error shape counts as the server's word. */
export function refusalIn(body: unknown): ApiError {
  const { error } = (body ?? {}) as Partial<ErrorReply>;
  return typeof error?.code === 'string'
    ? new ApiError(error.code, error.message, error.details)
    : unreachable();
}

function withApiErrors(api: AxiosInstance): AxiosInstance {
  api.interceptors.response.use(
    (response) => {
      if (String(response.headers['content-type']).includes('text/html')) throw unreachable();
      return response;
    },
    (error: unknown) => {
      throw isAxiosError(error) ? refusalIn(error.response?.data) : error;
    },
  );
  return api;
}

/** For the routes that need no token. Every failure is an `ApiError`. */
export const publicApi = (defaults: CreateAxiosDefaults): AxiosInstance =>
  withApiErrors(create({ timeout: TIMEOUT_MS, ...defaults }));

export interface Credentials {
  accessToken(): Promise<string>;
  /** Replaces a token that the server has answered 401 to. One refresh serves all who ask at once. */
  renewed(expired: string): Promise<string>;
}

/** Speaks for one member. `onEnded` is called only on the server's own word that the session is over. */
export function credentialsOf(
  memberId: string,
  open: AxiosInstance,
  vault: TokenVault,
  onEnded: () => void,
): Credentials {
  let refreshing: Promise<string> | undefined;

  async function refresh(expired: string | undefined): Promise<string> {
    const kept = await vault.load();
    if (kept && kept.accessToken !== expired) return kept.accessToken;
    try {
      const request = { memberId, refreshToken: kept?.refreshToken };
      const { accessToken, refreshToken } = (await open.post<Session>('/auth/refresh', request))
        .data;
      await vault.save({ accessToken, refreshToken });
      return accessToken;
    } catch (error) {
      if (failedWith(error, 'session_ended')) onEnded();
      throw error;
    }
  }
  const renewed = (expired?: string) =>
    (refreshing ??= refresh(expired).finally(() => (refreshing = undefined)));

  return { accessToken: async () => (await vault.load())?.accessToken ?? renewed(), renewed };
}

/** For the routes that need a token. A 401 brings one refresh and one more try. */
export function memberApi(open: AxiosInstance, credentials: Credentials): AxiosInstance {
  const api = open.create();
  api.interceptors.request.use(async (request) => {
    request.headers.setAuthorization(BEARER + (await credentials.accessToken()));
    return request;
  });
  api.interceptors.response.use(undefined, async (error: unknown) => {
    const request = isAxiosError(error) && error.response?.status === 401 && error.config;
    if (!request) throw error;
    const expired = (request.headers.Authorization as string).slice(BEARER.length);
    request.headers.setAuthorization(BEARER + (await credentials.renewed(expired)));
    return open.request(request);
  });
  return withApiErrors(api);
}
