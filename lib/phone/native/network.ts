import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/types/phone';

export function createNetwork(): Network {
  // Left on, the reachability check calls an outside host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange(listener) {
      let reported: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        const online = isConnected === true;
        if (online === reported) return;
        reported = online;
        listener(online);
      });
    },
  };
}
