import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientFormControl } from '@/hooks/client/useClientForm';

import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { PhotoSourceSheet } from '../../photo/PhotoSourceSheet';
import { Avatar } from '../Avatar';

interface PortraitFieldProps {
  control: ClientFormControl;
  clientId?: string;
}

export function PortraitField({ control, clientId }: PortraitFieldProps) {
  const { t } = useTranslation();
  const { value: photoUri, onChange } = useController({ control, name: 'photoUri' }).field;
  const name = useWatch({ control, name: 'name' }).trim();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View className="flex-row items-center gap-3">
      <Avatar isPortrait client={{ name, photoUri: photoUri || undefined }} />
      <Button
        compact
        variant="tinted"
        icon="camera-outline"
        className="shrink"
        label={t(photoUri ? 'clients.form.changePhoto' : 'clients.form.addPhoto')}
        onPress={() => setIsPicking(true)}
      />
      {photoUri !== '' && (
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label={t('clients.form.removePhoto')}
          onPress={() => onChange('')}
        />
      )}
      {isPicking && (
        <PhotoSourceSheet
          purpose={clientId ? { kind: 'profile', clientId } : undefined}
          onPicked={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
