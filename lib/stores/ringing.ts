/** How a request for a device to make a sound stands. */
export type Ringing =
  | { state: 'idle' | 'connecting' | 'ringing' }
  /** `isFinal` means that the device has no way to ring, so trying again is of no use. */
  | { state: 'failed'; problem: string; isFinal: boolean };
