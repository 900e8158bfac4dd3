import type { ComponentProps } from 'react';
import { Facts } from '../../components';
import { useTranslation } from '../../i18n';
import { logsByPermission, useVesselsOf, type Berth } from './berth';

/** A member's or an invite's role and reach, followed by `more`. */
export function BerthFacts(props: { berth: Berth; more: ComponentProps<typeof Facts>['items'] }) {
  const { t } = useTranslation(['members', 'common']);
  const vesselsOf = useVesselsOf();
  const { role, rank, canLog } = props.berth;
  const logs = canLog || !logsByPermission(role);
  return (
    <Facts
      items={[
        { label: t('fields.role'), value: t(`common:roles.${role}`) },
        { label: t('fields.rank'), value: rank },
        { label: t('fields.vessels'), value: vesselsOf(props.berth) },
        { label: t('fields.canLog'), value: t(logs ? 'common:yes' : 'common:no') },
        ...props.more,
      ]}
    />
  );
}
