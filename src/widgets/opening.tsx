import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { LoadingScreen, MissingScreen } from '../ui/states';

export const useParams = <Name extends string = 'id'>() =>
  useLocalSearchParams() as Partial<Record<Name, string>>;

/** The record as an editor first found it. What sync does to it later must not disturb the typing. */
export function useAsOpened<T>(record: T | undefined): T | undefined {
  const [first, setFirst] = useState(record);
  if (!first && record) setFirst(record);
  return first ?? record;
}

/** Stands in for the screen of a record that is not there, or not read yet. */
export function Absent() {
  const whole = useAppSelector((state) => state.runtime.stage === 'whole');
  return whole ? <MissingScreen /> : <LoadingScreen />;
}
