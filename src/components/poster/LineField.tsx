import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '../form/Input';
import { Labelled } from '../form/Labelled';

/** What two lines hold at a size that can still be read in a feed. */
export const MAX_LINE_LENGTH = 80;

interface LineFieldProps {
  value: string;
  hint?: string;
  onChange: (line: string) => void;
  children?: ReactNode;
}

/** Her own words on a poster. */
export function LineField({ value, hint, onChange, children }: LineFieldProps) {
  const { t } = useTranslation();
  return (
    <Labelled label={t('posters.line')} hint={hint}>
      <Input
        aria-label={t('posters.line')}
        value={value}
        maxLength={MAX_LINE_LENGTH}
        enterKeyHint="done"
        onChangeText={onChange}
      />
      {children}
    </Labelled>
  );
}
