import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, TAB_CLEARANCE } from '@/theme/tokens';

/** The app's own width, which in a wide window is less than the window's. */
export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);

/** Bottom padding that lets a tab's last row scroll clear of the tab bar and the speed dial. */
export const useTabClearance = (): number => useSafeAreaInsets().bottom + TAB_CLEARANCE;
