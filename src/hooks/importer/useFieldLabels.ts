import { useTranslation } from 'react-i18next';

/** Returns the name of each client field in the app's language. */
export function useFieldLabels() {
  const { t } = useTranslation();
  return t('importer.fields', { returnObjects: true });
}
