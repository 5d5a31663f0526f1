import { useSearch } from '@/lib/hooks/useSearch';
import { type ColorName, useTheme } from '@/lib/theme/colors';
import { HEAT } from '@/lib/theme/heat';

/** The one colour of the whole instrument. It is grey unless the reading is live. */
export function useHeat(): { name: ColorName; color: string } {
  const name = useSearch(({ signal }) =>
    signal.state === 'live' ? HEAT[signal.heldZone] : 'muted-foreground',
  );
  return { name, color: useTheme().colors[name] };
}
