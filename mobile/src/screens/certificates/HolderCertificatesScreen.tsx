import { HolderCertificates } from '../../features/certificates/HolderCertificates';
import type { ScreenProps } from '../../types/routes';

export function HolderCertificatesScreen({ route }: ScreenProps<'HolderCertificates'>) {
  return <HolderCertificates memberId={route.params.memberId} />;
}
