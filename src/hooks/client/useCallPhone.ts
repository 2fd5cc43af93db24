import { useTranslation } from 'react-i18next';

import { useFeedback } from '../useFeedback';
import { useServices } from '../useServices';

/** Returns a function that dials `phone`, and offers to copy it if the call does not start. */
export function useCallPhone() {
  const { t } = useTranslation();
  const { device, sharing } = useServices();
  const { showError } = useFeedback();
  return async (phone: string): Promise<void> => {
    if (await device.call(phone)) return;
    showError(t('clients.page.notCalled'), {
      label: t('clients.page.copyNumber'),
      onPress: () => sharing.copyText(phone),
    });
  };
}
