import { useState } from 'react';

import { NAILS } from '@/constants/nails';
import { isSameSet, repeatOf } from '@/rules/nails/sets';
import type { Nail, NailCut, NailSet, NailTrouble, Polish } from '@/types/nailChart';
import { toggled } from '@/utils/toggled';

const ALL_TEN = NAILS.map((_, position) => position);

/** A set being charted. Until she taps a nail, a change goes to all ten. */
export function useNailEditor(initial: NailSet) {
  const [set, setSet] = useState(initial);
  const [selected, setSelected] = useState<readonly number[]>([]);
  // Taps gather nails until she changes them; the next tap starts afresh.
  const [isGathering, setIsGathering] = useState(true);
  const [hasTypedCode, setHasTypedCode] = useState(false);
  const targets = selected.length > 0 ? selected : ALL_TEN;

  function change(patchOf: (nail: Nail) => Nail) {
    const nails = set.nails.map((nail, at) =>
      targets.includes(at) ? { ...nail, ...patchOf(nail) } : nail,
    );
    setSet({ ...set, nails });
    setIsGathering(false);
  }

  function select(positions: readonly number[]) {
    setSelected(positions);
    setIsGathering(true);
    setHasTypedCode(false);
  }

  return {
    set,
    selected,
    targetNails: set.nails.filter((_, position) => targets.includes(position)),
    isDirty: !isSameSet(set, initial),
    selectAll: () => select([]),
    tap: (position: number) => select(isGathering ? toggled(selected, position) : [position]),
    /** Another colour is another bottle, unless she is finding the colour for a code. */
    setColor: (color: string | undefined) =>
      change((nail) => {
        const isSameBottle = hasTypedCode || !nail.color || nail.color === color;
        return { color, code: color && isSameBottle ? nail.code : undefined };
      }),
    setCode(typed: string) {
      change(() => ({ code: typed || undefined }));
      setHasTypedCode(true);
    },
    paint({ color, code }: Polish) {
      change(() => ({ color, code }));
      setHasTypedCode(false);
    },
    mark: (trouble: NailTrouble | undefined) => change(() => ({ trouble })),
    cut: (cut: Partial<NailCut>) => setSet({ ...set, ...cut }),
    repeat: (last: NailSet) => setSet(repeatOf(last, set.nails)),
  };
}

export type NailEditor = ReturnType<typeof useNailEditor>;
