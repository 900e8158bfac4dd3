import { useRecord } from '../../hooks/useRecords';
import { currentSession } from '../../store/session';

export const useOrganisation = () => useRecord('organisations', currentSession().member.orgId);
