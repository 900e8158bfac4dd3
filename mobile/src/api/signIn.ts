import type {
  AcceptInviteRequest,
  EmailRequest,
  InviteCodeRequest,
  InvitePreview,
  LogInRequest,
  MailedSecret,
  Redemption,
  ResetPasswordRequest,
  Session,
  SignUpRequest,
} from '@sternlight/domain';
import type { AxiosInstance } from 'axios';

/** The ways into an account. A session that one of them starts is listed under `deviceName`. */
export function signInRoutes(api: AxiosInstance, deviceName: string) {
  const post = async <Reply>(path: string, body: object) =>
    (await api.post<Reply>(`/auth/${path}`, body)).data;
  const start = <Reply>(path: string, body: object) => post<Reply>(path, { ...body, deviceName });

  return {
    signUp: (request: SignUpRequest) => start<Session>('signup', request),
    logIn: (request: LogInRequest) => start<Session>('login', request),
    sendMagicLink: (request: EmailRequest) => post<unknown>('magic-link', request),
    redeemMagicLink: (secret: MailedSecret) => start<Redemption>('magic-link/redeem', secret),
    sendReset: (request: EmailRequest) => post<unknown>('forgot-password', request),
    resetPassword: (request: ResetPasswordRequest) => start<Redemption>('reset-password', request),
    previewInvite: (request: InviteCodeRequest) => post<InvitePreview>('preview-invite', request),
    acceptInvite: (request: AcceptInviteRequest) => start<Session>('accept-invite', request),
  };
}

const HEALTH_TIMEOUT_MS = 15_000;

/** Whether a working Sternlight server answers, and not just any site. */
export const isHealthy = (api: AxiosInstance): Promise<boolean> =>
  api
    .get<{ info?: { database?: { status?: string } } }>('/health', { timeout: HEALTH_TIMEOUT_MS })
    .then(({ data }) => data.info?.database?.status === 'up')
    .catch(() => false);
