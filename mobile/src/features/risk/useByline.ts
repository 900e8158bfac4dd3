import { useViewer } from '../../hooks/useViewer';
import { formatDateTime } from '../../utils/format';
import { inOneLine } from '../../utils/inOneLine';

/** Gives `Ingrid Solheim · 14 Feb 2027 09:30` for who did something, and when. */
export function useByline() {
  const { nameOf } = useViewer();
  return (memberId: string, at: string | null) =>
    inOneLine(nameOf(memberId), at && formatDateTime(at));
}
