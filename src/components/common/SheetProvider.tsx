import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';

import { Layer } from './Layer';

type SheetStack = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const SheetStackContext = createContext<SheetStack>([[], () => undefined]);

/** Hosts the sheets, and leaves only the topmost one reachable by a screen reader. */
export function SheetProvider({ children }: PropsWithChildren) {
  const stack = useState<string[]>([]);
  const [sheetIds] = stack;
  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <Layer isCovered={sheetIds.length > 0} className="flex-1">
          {children}
        </Layer>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Wraps one presented sheet and its backdrop. */
export function SheetContainer({ children }: PropsWithChildren) {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = use(SheetStackContext);
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return (
    <Layer isCovered={sheetIds.slice(0, -1).includes(sheetId)} className="absolute inset-0">
      {children}
    </Layer>
  );
}
