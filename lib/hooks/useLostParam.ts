import { LOST_KINDS, type LostKind } from '@/lib/stores/picker';

import { useParam } from './useParam';

export function useLostParam(): LostKind | undefined {
  const param = useParam('lost');
  return LOST_KINDS.find((lost) => lost === param);
}
