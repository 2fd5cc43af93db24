import { View } from 'react-native';
import { Modal, type ModalProps } from 'react-native-paper';

import { radii } from '@/theme/tokens';

type DialogFrameProps = Omit<ModalProps, 'visible' | 'contentContainerStyle'> & {
  role: 'dialog' | 'alertdialog';
  label: string;
};

const FRAME_STYLE = {
  width: '85%',
  maxWidth: 340,
  maxHeight: '85%',
  alignSelf: 'center',
  borderRadius: radii.panel,
} as const;

export function DialogFrame({ role, label, children, ...modalProps }: DialogFrameProps) {
  return (
    <Modal {...modalProps} visible contentContainerStyle={FRAME_STYLE}>
      <View
        role={role}
        aria-modal
        aria-label={label}
        className="shrink gap-4 rounded-panel border border-line bg-card p-5"
      >
        {children}
      </View>
    </Modal>
  );
}
