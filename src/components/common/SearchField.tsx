import { useTranslation } from 'react-i18next';

import { Input } from '../form/Input';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also shown while the field is empty. */
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      // Search ignores case, and the query can become the name of a new client.
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" size={22} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clear')}
            className="-mr-3"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
