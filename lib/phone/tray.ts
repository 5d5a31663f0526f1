import type { PhoneAlert } from '@/types/phone';

export interface Launch {
  /** Whatever the notification carried, unchecked. */
  route: unknown;
  /** Android hands over the tap that first opened the app again, whenever it is reopened from Recents. */
  isReplay: boolean;
}

/** The system's notifications as the library offers them. Any call may fail, or never answer. */
export interface Tray {
  display(alert: PhoneAlert): Promise<unknown>;
  schedule(alert: PhoneAlert, delayMs: number): Promise<unknown>;
  /** Removes the alert, shown or scheduled. */
  cancel(id: string): Promise<unknown>;
  cancelAll(): Promise<unknown>;
  onPress(listener: (route: unknown) => void): void;
  /** Null if no notification opened the app. */
  launch(): Promise<Launch | null>;
}
