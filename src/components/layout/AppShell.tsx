import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppSelector } from '@/hooks/useStore';
import { FONT_FILES } from '@/theme/fonts';

import { JobProvider } from '../backup/JobProvider';
import { SheetProvider } from '../common/SheetProvider';
import { FeedbackProvider } from '../feedback/FeedbackProvider';
import { AppearanceProvider } from './AppearanceProvider';
import { CrashBoundary } from './CrashBoundary';
import { LanguageProvider } from './LanguageProvider';
import { RootStack } from './RootStack';
import { UnsavedWorkBanner } from './UnsavedWorkBanner';

/** The splash screen stays up until this has something to show. */
export function AppShell() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isLoading = useAppSelector((state) => state.storage.phase === 'loading');
  if (isLoading || !(hasFonts || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <AppearanceProvider>
          <FeedbackProvider>
            <UnsavedWorkBanner />
            <CrashBoundary>
              <JobProvider>
                <SheetProvider>
                  <RootStack />
                </SheetProvider>
              </JobProvider>
            </CrashBoundary>
          </FeedbackProvider>
        </AppearanceProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
