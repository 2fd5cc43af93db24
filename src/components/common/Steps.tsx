import { clsx } from 'clsx';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function Steps({ labels, current }: { labels: readonly string[]; current: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.stepOf', { step: current + 1, total: labels.length })}
      className="flex-row justify-center"
    >
      {labels.map((label, step) => (
        <Fragment key={label}>
          {step > 0 && (
            <View
              className={clsx('mt-4 h-0.5 w-5', step <= current ? 'bg-success-fill' : 'bg-line')}
            />
          )}
          <View className="max-w-24 flex-1 items-center gap-1">
            <View
              className={clsx(
                'h-9 w-9 items-center justify-center rounded-full',
                step < current && 'bg-success-solid',
                step === current && 'bg-gold-fill',
                step > current && 'border border-line bg-deep',
              )}
            >
              {step < current ? (
                <Icon name="check" color="white" />
              ) : (
                <Text
                  bold
                  color={step === current ? 'onGold' : 'muted'}
                  maxFontSizeMultiplier={1.3}
                >
                  {step + 1}
                </Text>
              )}
            </View>
            <Text
              size="caption"
              bold={step === current}
              color={step === current ? 'main' : 'muted'}
              className="text-center"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
