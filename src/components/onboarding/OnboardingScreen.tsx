import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { usePerform } from '@/hooks/usePerform';
import { useSetting } from '@/hooks/useSalon';
import { finishOnboarding } from '@/rules/settings/onboarding';
import { shadows } from '@/theme/tokens';

import { Button } from '../common/Button';
import { Steps } from '../common/Steps';
import { Text } from '../common/Text';
import { DoubleTapGuard } from '../layout/DoubleTapGuard';
import { HoursEditor, useShowHoursRefusal } from '../settings/HoursEditor';
import { WelcomeStep } from './WelcomeStep';

function Page({ actions, children }: { actions: ReactNode; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-sheet" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="grow justify-center gap-4 p-4">{children}</ScrollView>
      <View className="w-full max-w-92 gap-1 self-center px-4 py-2">{actions}</View>
      <DoubleTapGuard />
    </View>
  );
}

function StepBackButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  useBackButton(onPress);
  return (
    <Button compact variant="quiet" tone="neutral" label={t('common.back')} onPress={onPress} />
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const perform = usePerform();
  const showHoursRefusal = useShowHoursRefusal();
  const [step, setStep] = useState(0);
  const [currency, setCurrency] = useState(useSetting('currency'));
  const [hours, setHours] = useState(useSetting('hours'));
  const steps = <Steps labels={[t('onboarding.basics'), t('onboarding.hours')]} current={step} />;

  async function finish() {
    const presetNames = t('onboarding.stockPresets', { returnObjects: true });
    const outcome = await perform(finishOnboarding, { currency, hours, presetNames });
    if (!outcome.ok) showHoursRefusal(outcome.refusal);
  }

  if (step === 0) {
    return (
      <Page
        key="basics"
        actions={
          <>
            <Button label={t('common.continue')} style={shadows.glow} onPress={() => setStep(1)} />
            <Button
              compact
              variant="quiet"
              tone="neutral"
              label={t('onboarding.restore')}
              onPress={() => router.push('/restore')}
            />
          </>
        }
      >
        <WelcomeStep steps={steps} currency={currency} onCurrencyChange={setCurrency} />
      </Page>
    );
  }

  return (
    <Page
      key="hours"
      actions={
        <>
          <Button label={t('onboarding.finish')} style={shadows.glow} onPress={finish} />
          <StepBackButton onPress={() => setStep(0)} />
        </>
      }
    >
      {steps}
      <Text bold size="title" role="heading" className="-mb-3">
        {t('onboarding.hoursQuestion')}
      </Text>
      <HoursEditor value={hours} onChange={setHours} />
    </Page>
  );
}
