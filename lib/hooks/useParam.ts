import { useLocalSearchParams } from 'expo-router';

/** A link can repeat a parameter; the first one counts. */
export function useParam(name: string): string | undefined {
  const value = useLocalSearchParams()[name];
  return Array.isArray(value) ? value[0] : value;
}
