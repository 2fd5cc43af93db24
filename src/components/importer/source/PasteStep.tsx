import { useTranslation } from 'react-i18next';

import type { ImportFlow } from '@/hooks/importer/useImportFlow';

import { Button } from '../../common/Button';
import { Input } from '../../form/Input';
import { Labelled } from '../../form/Labelled';
import { StepHeader, StepScreen } from '../StepScreen';

export function PasteStep({ flow, text }: { flow: ImportFlow; text: string }) {
  const { t } = useTranslation();
  return (
    <StepScreen
      flow={flow}
      footer={
        <Button
          label={t('common.continue')}
          disabled={text.trim() === ''}
          onPress={() => flow.openSource({ text })}
        />
      }
    >
      <StepHeader flow={flow} />
      <Labelled label={t('importer.paste.label')} hint={t('importer.paste.hint')}>
        <Input
          multiline
          autoFocus
          numberOfLines={8}
          autoCorrect={false}
          aria-label={t('importer.paste.label')}
          placeholder={t('importer.paste.example')}
          value={text}
          onChangeText={(nextText) => flow.changeInput({ kind: 'paste', text: nextText })}
        />
      </Labelled>
    </StepScreen>
  );
}
