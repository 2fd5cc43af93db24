import { useFormats } from '../useFormats';

const UNITS = ['KB', 'MB', 'GB'];
const STEP = 1024;

export function useFileSize(): (bytes: number) => string {
  const { number } = useFormats();
  return (bytes) => {
    const power = Math.max(UNITS.filter((_, at) => bytes >= STEP ** (at + 1)).length, 1);
    return `${number(Math.max(bytes / STEP ** power, 0.1))}\u00A0${UNITS[power - 1]}`;
  };
}
