import type { MoreParams } from '../../types/routes/more';
import { defineRoutes } from '../defineRoutes';

export const moreRoutes = defineRoutes<keyof MoreParams>(() => import('../../screens/more'), {
  More: 'menu',
  Settings: 'settings',
  NeedsAttention: 'needs-attention',
});
