import { PASSWORD_LENGTH } from '@sternlight/domain';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame, Input, TextField, type FieldProps } from '../../components';
import { useTranslation } from '../../i18n';

/** The fields of the account forms, each with the hints that keyboards and password managers read. */

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'> & { label?: string };

/** The address that a person signs in with. */
export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      label={t('fields.email')}
      placeholder={t('fields.emailExample')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** Tells the person, and their password manager, whose password is being asked for. */
export function FixedEmail({ email }: { email: string }) {
  const label = useTranslation('accounts').t('fields.email');
  return (
    <FieldFrame label={label}>
      <Input
        label={label}
        icon="mail-outline"
        value={email}
        editable={false}
        autoComplete="username"
      />
    </FieldFrame>
  );
}

export function PasswordField<Values extends FieldValues>(
  props: Props<Values> & { isNew?: boolean },
) {
  const { isNew, ...field } = props;
  const { t } = useTranslation('accounts');
  return (
    <TextField
      label={t('fields.password')}
      hint={isNew ? t('fields.passwordHint', PASSWORD_LENGTH) : undefined}
      icon="lock-closed-outline"
      password
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...field}
    />
  );
}

export function NameField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      label={t('fields.name')}
      placeholder={t('fields.nameExample')}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function MailedCodeField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      label={t('fields.code')}
      placeholder={t('fields.codeExample')}
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
