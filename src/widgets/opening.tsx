import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectIsWhole } from '../store/selectors';
import { LoadingScreen, MissingScreen } from '../ui/states';

export const useParams = <Name extends string = 'id'>() =>
  useLocalSearchParams() as Partial<Record<Name, string>>;

/** The record as an editor first found it. What sync does to it later must not disturb the typing. */
export function useAsOpened<T>(record: T | undefined): T | undefined {
  const [first, setFirst] = useState(record);
  if (!first && record) setFirst(record);
  return first ?? record;
}

/** Whether an editor can open: it has `found` what it starts from, or every cup has been read and it never will. */
export function useCanOpen(found: boolean) {
  const isWhole = useAppSelector(selectIsWhole);
  return useAsOpened(found || isWhole || undefined) ?? false;
}

/** Stands in for the screen of a record that is not there, or not read yet. */
export function Absent() {
  const whole = useAppSelector(selectIsWhole);
  return whole ? <MissingScreen /> : <LoadingScreen />;
}
