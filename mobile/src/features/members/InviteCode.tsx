import { MAIL_LINK_PATHS } from '@sternlight/domain';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, FieldRow, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { currentSession } from '../../store/session';
import { makeStyles } from '../../theme';
import { formatDateTime } from '../../utils/format';

export interface UnmailedInvite {
  email: string;
  code: string;
  expiresAt: string;
}

/** The code of an invite that could not be mailed, for the fleet manager to pass on. */
export function InviteCode({ invite, onDone }: { invite: UnmailedInvite; onDone: () => void }) {
  const { t } = useTranslation(['members', 'common']);
  const styles = useStyles();
  const { email, code, expiresAt } = invite;
  const texts = { code, link: `${currentSession().serverUrl}${MAIL_LINK_PATHS.join}?code=${code}` };
  const [copied, setCopied] = useState<string>();

  const copyButton = (what: keyof typeof texts) => (
    <Button
      variant="secondary"
      icon={copied === what ? 'checkmark' : 'copy-outline'}
      label={t(copied === what ? 'code.copied' : `code.copy.${what}`)}
      onPress={async () => {
        if (!(await setStringAsync(texts[what]))) throw new Error(t('code.notCopied'));
        setCopied(what);
      }}
    />
  );
  return (
    <Stack gap="lg">
      <Text tone="muted">{t('code.why', { email })}</Text>
      <View style={styles.plate}>
        <Text variant="title" tone="accent" centered selectable>
          {code}
        </Text>
        <Text variant="caption" centered>
          {t('code.validity', { until: formatDateTime(expiresAt) })}
        </Text>
      </View>
      <FieldRow least={130}>
        {copyButton('code')}
        {copyButton('link')}
      </FieldRow>
      <Button large label={t('common:done')} onPress={onDone} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  plate: {
    gap: space.sm,
    paddingVertical: space.xl,
    paddingHorizontal: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.accentTint,
  },
}));
