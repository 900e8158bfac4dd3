import type {
  AccountSummary,
  ChangePasswordRequest,
  MailedSecret,
  SignedInDevice,
} from '@sternlight/domain';
import type { AxiosInstance } from 'axios';

/** What a member does to their own account. */
export const accountRoutes = (api: AxiosInstance) => ({
  summary: async () => (await api.get<AccountSummary>('/auth/account')).data,
  changePassword: (request: ChangePasswordRequest) => api.post('/auth/change-password', request),
  confirmEmail: (secret: MailedSecret) => api.post('/auth/confirm-email', secret),
  resendConfirmation: () => api.post('/auth/confirm-email/resend'),
  devices: async () => (await api.get<SignedInDevice[]>('/sessions')).data,
  signOutDevice: (id: string) => api.delete(`/sessions/${id}`),
});
