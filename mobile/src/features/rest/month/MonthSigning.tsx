import {
  approvingRest,
  formatDate,
  signingRest,
  type MemberRestBook,
  type RestMonth,
  type Signature,
} from '@sternlight/domain';
import { LevelPill, Pill, Row } from '../../../components';
import { save } from '../../../hooks/useRecords';
import { useViewer } from '../../../hooks/useViewer';
import { useTranslation } from '../../../i18n';
import { describeReason } from '../../../utils/describeReason';
import { newId } from '../../../utils/ids';
import { SigningSheet } from '../../signature';
import { newAct } from '../useRest';

/** The month as it stood when the sheet opened. A sync meanwhile changes nothing that is signed. */
export interface Signing {
  signer: 'seafarer' | 'master';
  book: MemberRestBook;
  month: RestMonth;
}

export function MonthSigning({ signer, book, month, onClose }: Signing & { onClose: () => void }) {
  const { t } = useTranslation('rest');
  const { me } = useViewer();
  const { recorded, inBreach } = month;
  const named = { month: formatDate(book.span.from, 'MMMM yyyy') };

  const part = {
    seafarer: {
      title: t('signOff.signTitle', named),
      declaration: t('signOff.declaration'),
      onSign: (signature: Signature) => save(signingRest(book, recorded, newId(), signature)),
    },
    master: {
      title: t('signOff.approveTitle', named),
      declaration: t('signOff.masterDeclaration', { name: book.member.displayName }),
      confirmLabel: t('signOff.approve'),
      onSign: (signature: Signature) =>
        save(...approvingRest(book, recorded, { ...newAct(), signature })),
    },
  }[signer];
  return (
    <SigningSheet open {...part} signerName={me.displayName} onClose={onClose}>
      <Row gap="sm" wrap>
        <Pill label={t('signOff.covers', { count: recorded.length })} />
        {inBreach.length > 0 && (
          <LevelPill
            level="red"
            label={describeReason({ code: 'restBreach', count: inBreach.length })}
          />
        )}
      </Row>
    </SigningSheet>
  );
}
