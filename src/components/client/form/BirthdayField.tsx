import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientFormControl } from '@/hooks/client/useClientForm';
import { useFormats } from '@/hooks/useFormats';

import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { inputBox } from '../../form/Input';
import { Labelled } from '../../form/Labelled';
import { BirthdaySheet } from './BirthdaySheet';

export function BirthdayField({ control }: { control: ClientFormControl }) {
  const { t } = useTranslation();
  const { birthday } = useFormats();
  const { value, onChange } = useController({ control, name: 'birthday' }).field;
  const [isPicking, setIsPicking] = useState(false);
  const label = t('clients.birthday.label');
  const shown = value ? birthday(value) : t('clients.birthday.choose');
  return (
    <Labelled label={label}>
      <View className={inputBox()}>
        <Touchable
          aria-label={`${label}, ${shown}`}
          className="min-h-11 flex-1 flex-row items-center gap-2"
          onPress={() => setIsPicking(true)}
        >
          <Icon name="cake-variant-outline" color="gold" />
          <Text color={value ? 'main' : 'muted'} className="flex-1">
            {shown}
          </Text>
        </Touchable>
        {value !== '' && (
          <IconButton
            icon="close"
            className="-mr-3"
            label={t('clients.birthday.remove')}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {isPicking && (
        <BirthdaySheet
          value={value}
          onPick={(monthDay) => {
            onChange(monthDay);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Labelled>
  );
}
