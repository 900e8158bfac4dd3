import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { isHealthy } from '../../api/signIn';
import { Button, Form, Sheet, TextField } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { serverAt } from '../../services/session/open';
import { setServerUrl, useSession } from '../../store/session';

const schema = z.object({
  address: z
    .string()
    .trim()
    .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, error: () => i18n.t('accounts:server.malformed') }))
    .transform((url) => new URL(url).origin),
});

/** Takes a server's address, once a Sternlight server has answered at it. */
export function ServerForm({ onDone }: { onDone?: () => void }) {
  const { t } = useTranslation('accounts');
  const address = useSession(({ serverUrl }) => serverUrl);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { address } });

  async function connect({ address }: z.output<typeof schema>) {
    if (!(await isHealthy(serverAt(address)))) {
      const message = t(address.startsWith('http:') ? 'server.silentHttp' : 'server.silent');
      return form.setError('address', { message });
    }
    await setServerUrl(address);
    onDone?.();
  }

  return (
    <Form form={form} onSubmit={connect} submitLabel={t('server.connect')}>
      <TextField
        control={form.control}
        name="address"
        label={t('server.address')}
        placeholder={t('server.example')}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Form>
  );
}

/** Names the server that is being signed in to, and lets it be changed. */
export function ServerChoice() {
  const { t } = useTranslation('accounts');
  const host = useSession(({ serverUrl }) => serverUrl.replace('https://', ''));
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        icon="server-outline"
        label={host}
        accessibleName={t('server.changeFrom', { host })}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('server.change')} onClose={() => setOpen(false)} firm>
        <ServerForm onDone={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
