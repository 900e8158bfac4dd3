import { zodResolver } from '@hookform/resolvers/zod';
import { inviteCodeRequest, type InviteCodeRequest } from '@sternlight/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Form, Notice, Skeleton, TextField } from '../../components';
import { AcceptInvite } from '../../features/accounts/AcceptInvite';
import { entrance } from '../../features/accounts/entrance';
import { EntrancePage } from '../../features/accounts/EntrancePage';
import { queryClient } from '../../hooks/queryClient';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { describeError } from '../../utils/format';

const previewOf = (code: string) =>
  queryOptions({
    queryKey: ['invitePreview', code],
    queryFn: () => entrance().previewInvite({ code }),
  });

interface Props {
  code: string;
  onFound: (code: string) => void;
}

function CodeForm({ code, onFound, failure }: Props & { failure?: Error }) {
  const { t } = useTranslation('accounts');
  const form = useForm({ resolver: zodResolver(inviteCodeRequest), defaultValues: { code } });

  async function look(typed: InviteCodeRequest) {
    const invite = await entrance().previewInvite(typed);
    queryClient.setQueryData(previewOf(typed.code).queryKey, invite);
    onFound(typed.code);
  }

  return (
    <Form form={form} onSubmit={look} submitLabel={t('join.look')}>
      {failure && !form.formState.isSubmitted && (
        <Notice tone="red" message={describeError(failure)} />
      )}
      <TextField
        control={form.control}
        name="code"
        label={t('join.code')}
        placeholder={t('join.codeExample')}
        hint={t('join.codeHint')}
        icon="ticket-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Form>
  );
}

function Invitation(props: Props) {
  const { data, error } = useQuery(previewOf(props.code));
  if (data) return <AcceptInvite code={props.code} invite={data} />;
  return error ? <CodeForm {...props} failure={error} /> : <Skeleton />;
}

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>) {
  const { t } = useTranslation('accounts');
  const code = route.params?.code ?? '';
  const Step = code ? Invitation : CodeForm;
  return (
    <EntrancePage title={t('join.title')} lead={t('join.lead')}>
      <Step key={code} code={code} onFound={(found) => navigation.setParams({ code: found })} />
    </EntrancePage>
  );
}
