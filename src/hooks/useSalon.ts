import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { findRow } from '@/rules/salon/queries';
import type { Row, Salon, SalonParts, TableName, Tables } from '@/types/salon';
import type { Settings } from '@/types/settings';

import { useAppSelector } from './useStore';

/** Renders again only when the result changes; an array or object is compared item by item. */
export const useSalon = <Result>(select: (salon: Salon) => Result): Result =>
  useAppSelector((state) => select(state.salon), shallowEqual);

/** For work too costly to repeat on every action: pass the result to a rule inside `useMemo`. */
export const useSalonParts = <Part extends keyof Salon>(...parts: Part[]) =>
  useSalon(
    (salon) => Object.fromEntries(parts.map((part) => [part, salon[part]])) as SalonParts<Part>,
  );

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useAppSelector((state) => state.salon.settings[name]);

export function useRow<Name extends TableName>(name: Name, id: string | undefined) {
  const select = useMemo(() => rowSelector(name, id), [name, id]);
  return useAppSelector((state) => select(state.salon));
}

/** Searches again only when that table has changed. */
function rowSelector<Name extends TableName>(name: Name, id: string | undefined) {
  let searched: unknown;
  let row: Row<Name> | undefined;
  return (salon: Tables) => {
    if (salon[name] !== searched) [searched, row] = [salon[name], findRow(salon, name, id)];
    return row;
  };
}
