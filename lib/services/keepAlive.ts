import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Clock } from '@/lib/phone/clock';
import { ROUTES } from '@/lib/routes';
import type { Cancel } from '@/types/common';
import type { BackgroundNotice, Phone } from '@/types/phone';
import { createQueue } from '@/utils/queue';
import { MINUTE_MS } from '@/utils/time';

/** Lets a job that ends on its deadline store its result and post its notification. */
const WAKE_MARGIN_MS = MINUTE_MS;

interface BackgroundJob {
  title: string;
  /** Asked again on each `refresh`. */
  status(): string;
  route: string;
  endsAt: number;
  showCountdown: boolean;
  stop(): void;
}

/** The one owner of the foreground service and the wake lock: both are held while any job is. */
export interface KeepAlive {
  store: StoreApi<{ screenMustStayOn: boolean }>;
  hold(job: BackgroundJob): Cancel;
  /** Updates the notification if a job's status has changed. */
  refresh(): void;
}

export function createKeepAlive({ background, screen }: Phone, clock: Clock): KeepAlive {
  const store = createStore(() => ({ screenMustStayOn: !background.worksInPocket }));
  const jobs = new Set<BackgroundJob>();
  const inTurn = createQueue();
  let shown = '';

  function noticeFor(first: BackgroundJob, all: BackgroundJob[]): BackgroundNotice {
    const now = clock.now();
    const wakeForMs = Math.max(now, ...all.map(({ endsAt }) => endsAt)) - now + WAKE_MARGIN_MS;
    if (all.length > 1) {
      const body = all.map((job) => `${job.title}: ${job.status()}`).join(' ');
      return {
        title: `${all.length} jobs are running`,
        body,
        route: ROUTES.home,
        countdownMs: null,
        wakeForMs,
      };
    }
    const countdownMs = first.showCountdown ? first.endsAt - now : null;
    return { title: first.title, body: first.status(), route: first.route, countdownMs, wakeForMs };
  }

  async function apply(): Promise<void> {
    const all = [...jobs];
    const [first] = all;
    try {
      await (first ? background.hold(noticeFor(first, all)) : background.release());
      store.setState({ screenMustStayOn: !background.worksInPocket });
    } catch {
      // Android refuses a service that starts from the background; coming back on screen tries again.
      store.setState({ screenMustStayOn: true });
    }
  }

  function refresh(): void {
    const wanted = [...jobs].map((job) => [job.title, job.status(), job.endsAt].join()).join();
    if (wanted === shown) return;
    shown = wanted;
    void inTurn(apply);
  }

  background.onStopPressed(() => [...jobs].forEach((job) => job.stop()));
  screen.onChange((visible) => {
    if (visible && jobs.size > 0 && store.getState().screenMustStayOn) void inTurn(apply);
  });

  return {
    store,
    refresh,
    hold(job) {
      jobs.add(job);
      refresh();
      return () => {
        jobs.delete(job);
        refresh();
      };
    },
  };
}
