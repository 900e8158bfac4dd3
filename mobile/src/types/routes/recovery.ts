export type RecoveryParams = { HandIns: { memberId: string } };
