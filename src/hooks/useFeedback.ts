import { requiredContext } from './requiredContext';

export interface NoticeAction {
  label: string;
  onPress: () => unknown;
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  /** Stays silent while a save is failing: nothing is called done before it is stored. */
  showSuccess(message: string, action?: NoticeAction): void;
  showError(message: string, action?: NoticeAction): void;
  /** For an error that nothing expected. */
  showFault(error: unknown): void;
  confirm(question: Question): Promise<boolean>;
}

export const [FeedbackContext, useFeedback] = requiredContext<Feedback>('useFeedback');
