import { useTranslation } from '@/i18n';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Pick<InputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** Says what can be searched for. It is also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, onChange, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={onChange}
      trailing={
        props.value !== '' && (
          <IconButton icon="close" tone="muted" label={t('form.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
