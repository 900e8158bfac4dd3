import type { TransferParams } from '../../types/routes/transfer';
import { defineRoutes } from '../defineRoutes';

export const transferRoutes = defineRoutes<keyof TransferParams>(
  () => import('../../screens/transfer'),
  { Import: 'import', ImportHistory: 'import/history', Export: 'export' },
);
