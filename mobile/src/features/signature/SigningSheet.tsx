import {
  signatureFields,
  signatureImage,
  type PenStroke,
  type Signature,
} from '@sternlight/domain';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, FieldFrame, Input, Notice, Segments, Sheet, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { describeError } from '../../utils/format';
import { SignaturePad } from './SignaturePad';

interface Props {
  open: boolean;
  title: string;
  /** What the signer states by signing. */
  declaration: string;
  /** The name to start from. The signer may spell it out in full. */
  signerName: string;
  /** The button's label, in place of "Sign". */
  confirmLabel?: string;
  /** Saves the signature. The sheet closes when it resolves, and shows what it throws. */
  onSign: (signature: Signature) => Promise<unknown>;
  onClose: () => void;
  /** More about what is being signed, under the declaration. */
  children?: ReactNode;
}

/** In a lower window, such as a phone on its side, a full pad would hide the declaration. */
const ROOMY_FROM = 520;

function OpenSheet(props: Props) {
  const { title, declaration, signerName, confirmLabel, onSign, onClose, children } = props;
  const { t } = useTranslation('signature');
  const low = useWindowDimensions().height < ROOMY_FROM;
  const [name, setName] = useState(signerName);
  const [manner, setManner] = useState<'draw' | 'type'>('draw');
  const [strokes, setStrokes] = useState<readonly PenStroke[]>([]);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState('');

  const drawing = manner === 'draw';
  const named = signatureFields.name.safeParse(name);
  const nameError = tried ? named.error?.issues[0]?.message : undefined;
  const blank = tried && signatureImage(strokes) === '';

  const sign = async () => {
    const image = drawing ? signatureImage(strokes) : '';
    if (!named.success || (drawing && image === '')) return setTried(true);
    try {
      await onSign({ name: named.data, image, at: new Date().toISOString() });
      onClose();
    } catch (error) {
      setFailure(describeError(error));
    }
  };

  // The pad lies outside the sheet's scrolling part, which on iOS would take over a stroke.
  const footer = (
    <>
      {drawing && (
        <FieldFrame error={blank ? t('nothingDrawn') : undefined}>
          <SignaturePad strokes={strokes} onChange={setStrokes} invalid={blank} low={low} />
        </FieldFrame>
      )}
      {!!failure && <Notice tone="red" message={failure} />}
      <Button large={!low} label={confirmLabel ?? t('sign')} onPress={sign} />
    </>
  );
  return (
    <Sheet open firm unsaved={strokes.length > 0} title={title} onClose={onClose} footer={footer}>
      <Text>{declaration}</Text>
      {children}
      <FieldFrame label={t('name')} hint={drawing ? undefined : t('typedHint')} error={nameError}>
        <Input
          label={t('name')}
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          value={name}
          invalid={nameError !== undefined}
          onChangeText={setName}
        />
      </FieldFrame>
      <Segments
        label={t('manner')}
        options={[
          { value: 'draw', label: t('draw'), icon: 'pencil' },
          { value: 'type', label: t('type'), icon: 'text' },
        ]}
        value={manner}
        onChange={setManner}
      />
    </Sheet>
  );
}

/** Takes a name and a drawn or typed signature under a declaration. It starts blank each time. */
export function SigningSheet(props: Props) {
  return props.open ? <OpenSheet {...props} /> : null;
}
