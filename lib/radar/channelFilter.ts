// Variances are in dB².
/** Packet to packet, on one channel: about 3 dB. */
const PACKET_VARIANCE = 10;
/** Walking moves all channels together, by about 2 dB in a second. */
const SHARED_DRIFT_VARIANCE_PER_S = 4;
/** Reflections move each channel on its own, far more slowly. */
const OWN_DRIFT_VARIANCE_PER_S = 0.1;
/** Before any is heard, channels are taken to differ by about 4 dB, around a barely known level. */
const FIRST_OWN_VARIANCE = 16;
const FIRST_SHARED_VARIANCE = 100;
/** A miss of over 2.5 standard deviations counts as 2.5, so that one jump alone proves nothing. */
const WORST_SQUARED_MISS = 2.5 ** 2;

/**
 * A Kalman filter over the levels of the three advertising channels: `a` is the one being listened to,
 * `b` the next and `c` the one after. The pairs of letters are their covariances.
 */
export interface ChannelFilter {
  a: number;
  b: number;
  c: number;
  aa: number;
  bb: number;
  cc: number;
  ab: number;
  ac: number;
  bc: number;
}

export function createChannelFilter(firstRssi: number): ChannelFilter {
  const shared = FIRST_SHARED_VARIANCE;
  const own = shared + FIRST_OWN_VARIANCE;
  return {
    a: firstRssi,
    b: firstRssi,
    c: firstRssi,
    aa: own,
    bb: own,
    cc: own,
    ab: shared,
    ac: shared,
    bc: shared,
  };
}

/** The same filter once the phone has moved on to the next channel. */
export function onNextChannel({ a, b, c, aa, bb, cc, ab, ac, bc }: ChannelFilter): ChannelFilter {
  return { a: b, b: c, c: a, aa: bb, bb: cc, cc: aa, ab: bc, ac: ab, bc: ac };
}

/** Learns from a packet in place, and returns the log-likelihood that the filter gave it beforehand. */
export function learn(filter: ChannelFilter, rssi: number, elapsedS: number): number {
  const shared = SHARED_DRIFT_VARIANCE_PER_S * elapsedS;
  const own = shared + OWN_DRIFT_VARIANCE_PER_S * elapsedS;
  const aa = filter.aa + own;
  const ab = filter.ab + shared;
  const ac = filter.ac + shared;
  const missDb = rssi - filter.a;
  const missVariance = aa + PACKET_VARIANCE;

  filter.a += (aa * missDb) / missVariance;
  filter.b += (ab * missDb) / missVariance;
  filter.c += (ac * missDb) / missVariance;
  filter.aa = aa - (aa * aa) / missVariance;
  filter.ab = ab - (aa * ab) / missVariance;
  filter.ac = ac - (aa * ac) / missVariance;
  filter.bb += own - (ab * ab) / missVariance;
  filter.cc += own - (ac * ac) / missVariance;
  filter.bc += shared - (ab * ac) / missVariance;

  return -(Math.log(missVariance) + Math.min((missDb * missDb) / missVariance, WORST_SQUARED_MISS)) / 2;
}

/** How far the channel being listened to lies above the mean of the three. */
export function offsetDbOf({ a, b, c }: ChannelFilter): number {
  return a - (a + b + c) / 3;
}
