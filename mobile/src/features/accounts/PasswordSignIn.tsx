import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { logInRequest, type LogInRequest } from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import { Button, Form } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { admit, entrance } from './entrance';
import { EmailField, PasswordField } from './fields';
import { OrRule } from './OrRule';

/** Signs in by password, and leads to the two ways in by mail with the address already typed. */
export function PasswordSignIn() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const styles = useStyles();
  const form = useForm({
    resolver: zodResolver(logInRequest),
    defaultValues: { email: '', password: '' },
  });
  const typed = () => ({ email: form.getValues('email') || undefined });
  const submit = async (request: LogInRequest) => admit(await entrance().logIn(request));

  return (
    <>
      <Form form={form} onSubmit={submit} submitLabel={t('signIn.action')}>
        <EmailField control={form.control} name="email" />
        <PasswordField control={form.control} name="password" />
        <Button
          variant="quiet"
          label={t('signIn.forgot')}
          onPress={() => navigation.navigate('ResetPassword', typed())}
          style={styles.forgot}
        />
      </Form>
      <OrRule label={t('signIn.or')} />
      <Button
        large
        variant="secondary"
        icon="mail-open-outline"
        label={t('signIn.byLink')}
        onPress={() => navigation.navigate('MagicLink', typed())}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  forgot: { alignSelf: 'flex-end', margin: -space.md },
}));
