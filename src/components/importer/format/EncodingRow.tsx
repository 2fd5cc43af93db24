import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Encoding, ENCODINGS } from '@/constants/import';

import { ListRow } from '../../common/Rows';
import { Sheet } from '../../common/Sheet';
import { OptionTile } from '../../common/Tile';

const OPTIONS = [undefined, ...(Object.keys(ENCODINGS) as Encoding[])];

interface EncodingRowProps {
  /** Undefined means automatic detection. */
  value?: Encoding;
  onChange: (encoding?: Encoding) => unknown;
}

export function EncodingRow({ value, onChange }: EncodingRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('importer.encoding.title');

  function selectEncoding(encoding?: Encoding) {
    setIsOpen(false);
    return encoding === value ? undefined : onChange(encoding);
  }

  return (
    <>
      <ListRow
        title={title}
        detail={t('importer.encoding.hint')}
        value={value ?? t('importer.encoding.automatic')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} layout="tall" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title} className="gap-2">
            {OPTIONS.map((encoding) => (
              <OptionTile
                key={encoding ?? 'automatic'}
                title={encoding ? ENCODINGS[encoding] : t('importer.encoding.automatic')}
                detail={encoding}
                selected={encoding === value}
                onPress={() => selectEncoding(encoding)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
