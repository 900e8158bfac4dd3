import { useNavigation } from '@react-navigation/native';
import { CERTIFICATE_TYPES, type Certificate, type Member } from '@sternlight/domain';
import type { ReactNode } from 'react';
import { ListScreen, type Action } from '../../components';
import { syncNow } from '../../hooks/syncNow';
import { useTranslation } from '../../i18n';
import type { TransferScope } from '../../types/routes/transfer';
import { inOneLine } from '../../utils/inOneLine';
import { useTransferActions } from '../transfer/useTransferActions';
import { certificateCard, certificateColumns } from './listing';
import { useByHolder, type Held } from './queries';

interface Props {
  title: string;
  subtitle?: string;
  header: ReactNode;
  add: Action;
  scope: TransferScope;
  holders: readonly Member[];
  certificates: Certificate[] | undefined;
  /** Says whose each certificate is. */
  named?: boolean;
}

const textOf = ({ certificate: { title, number, issuer }, holder }: Held) =>
  [title, number, issuer, holder.displayName].join(' ');
const holderOf = ({ holder }: Held) => inOneLine(holder.displayName, holder.rank);

/** The current certificates of a crew, or of one person, as a screen. */
export function CertificateList({ holders, certificates, scope, named = false, ...screen }: Props) {
  const { t } = useTranslation('certificates');
  const navigation = useNavigation();
  const { importing, exporting } = useTransferActions('certificates', scope);
  return (
    <ListScreen
      {...screen}
      addMany={importing}
      actions={[exporting]}
      items={useByHolder(holders, certificates)}
      keyOf={({ certificate }) => certificate.id}
      search={{ placeholder: t('list.search'), textOf }}
      filters={CERTIFICATE_TYPES.map((type) => ({
        label: t(`types.${type}`),
        test: ({ certificate }: Held) => certificate.type === type,
      }))}
      groupOf={named ? holderOf : undefined}
      card={certificateCard}
      columns={certificateColumns(named)}
      onOpen={({ certificate }) =>
        navigation.navigate('Certificate', { certificateId: certificate.id })
      }
      onRefresh={syncNow}
      empty={{ icon: 'ribbon-outline', title: t('list.empty'), message: t('list.emptyHint') }}
    />
  );
}
