import { clsx } from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NoticeAction } from '@/hooks/useFeedback';
import { shadows } from '@/theme/tokens';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export interface Notice {
  kind: 'success' | 'error';
  message: string;
  action?: NoticeAction;
}

const BRIEF_MS = 2800;
const TIME_TO_ACT_MS = 7000;

/** Only its action takes a tap; anywhere else the tap reaches the screen beneath. */
export function Snackbar({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }) {
  const { top } = useSafeAreaInsets();
  const { kind, message, action } = notice;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.message);
    const needsTime = notice.action ?? notice.kind === 'error';
    const timer = setTimeout(onDismiss, needsTime ? TIME_TO_ACT_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [notice, onDismiss]);

  return (
    <View role={kind === 'error' ? 'alert' : 'status'} style={[styles.frame, { top: top + 6 }]}>
      <View
        style={shadows.floating}
        className={clsx(
          'pointer-events-none absolute inset-0 rounded-small',
          kind === 'error' ? 'bg-danger-solid' : 'bg-success-solid',
        )}
      />
      <View className="pointer-events-none flex-1 flex-row items-center gap-2 px-3.5 py-3">
        <Icon name={kind === 'error' ? 'alert-circle' : 'check-circle'} color="white" />
        <Text color="white" className="flex-1" maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          className="min-h-11 max-w-[45%] justify-center px-3.5"
          onPress={() => {
            onDismiss();
            return action.onPress();
          }}
        >
          <Text bold color="white" className="underline" maxFontSizeMultiplier={1.4}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
});
