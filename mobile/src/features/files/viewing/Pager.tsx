import { useState } from 'react';
import { TextInput } from 'react-native';
import { IconButton, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { makeStyles } from '../../../theme';

interface Props {
  page: number;
  pages: number;
  onGoTo: (page: number) => void;
}

export function Pager({ page, pages, onGoTo }: Props) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const [typed, setTyped] = useState<string>();
  const go = () => {
    if (typed) onGoTo(Math.min(Math.max(Number(typed), 1), pages));
    setTyped(undefined);
  };
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-up"
        label={t('viewer.previous')}
        disabled={page === 1}
        onPress={() => onGoTo(page - 1)}
      />
      <TextInput
        aria-label={t('viewer.page')}
        value={typed ?? String(page)}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={(text) => setTyped(text.replace(/\D/g, ''))}
        onBlur={go}
        style={styles.number}
      />
      <Text tone="muted">{t('viewer.pageCount', { count: pages })}</Text>
      <IconButton
        icon="chevron-down"
        label={t('viewer.next')}
        disabled={page === pages}
        onPress={() => onGoTo(page + 1)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, fonts, space, radius, target }) => ({
  number: {
    width: 60,
    minHeight: target,
    marginRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    outlineColor: colors.accent,
    color: colors.ink,
    fontFamily: fonts.semibold,
    fontSize: 16,
    textAlign: 'center',
  },
}));
