import type {
  HandIn,
  HandInDecision,
  InviteRequest,
  IssuedInvite,
  MemberEmail,
  OperationResult,
  PendingInvite,
} from '@sternlight/domain';
import type { AxiosInstance } from 'axios';

/** What a fleet manager does about people outside sync. */
export const managerRoutes = (api: AxiosInstance) => ({
  emails: async () => (await api.get<MemberEmail[]>('/members/emails')).data,
  invites: async () => (await api.get<PendingInvite[]>('/invites')).data,
  invite: async (request: InviteRequest) =>
    (await api.post<IssuedInvite>('/invites', request)).data,
  resend: async (id: string) => (await api.post<IssuedInvite>(`/invites/${id}/resend`)).data,
  revoke: (id: string) => api.delete(`/invites/${id}`),
  handIns: async () => (await api.get<HandIn[]>('/sync/hand-ins')).data,
  decide: async (decision: HandInDecision) =>
    (await api.post<OperationResult[]>('/sync/hand-ins', decision)).data,
});
