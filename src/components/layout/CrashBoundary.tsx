import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '@/hooks/useStore';
import { faultOccurred } from '@/store/faults';

import { EmptyState } from '../common/EmptyState';

function CrashScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useEffect(() => {
    hideSplashScreen();
    dispatch(faultOccurred(error));
  }, [dispatch, error]);
  return (
    <View className="flex-1 justify-center p-4">
      <EmptyState
        icon="alert-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}

interface CrashState {
  crash?: { error: unknown };
}

/** Sits inside the store, so that a screen which fails to draw takes none of her data with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = {};

  static getDerivedStateFromError(error: unknown): CrashState {
    return { crash: { error } };
  }

  override render() {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <CrashScreen error={crash.error} onRetry={() => this.setState({ crash: undefined })} />;
  }
}
