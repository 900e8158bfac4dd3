import { useTranslation } from '../i18n';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  value: string;
  onChange: (query: string) => void;
  placeholder?: string;
}

export function SearchBox({ value, onChange, placeholder }: Props) {
  const { t } = useTranslation();
  const label = placeholder ?? t('search.label');
  return (
    <Input
      role="searchbox"
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('search.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
