import { INITIAL_PLAYBACK_STATUS, isAdvancing, type PlaybackStatus } from './playback';

/** The number of recent statuses that the estimate is taken from. */
const ANCHOR_COUNT = 3;
/** A status that lags the estimate by more than this is a seek, not a late delivery. */
const MAX_DELIVERY_DELAY_MS = 500;
/** The estimate stops this long after the latest status, in case the player stalled silently. */
const MAX_EXTRAPOLATION_MS = 600;

interface Anchor {
  positionMs: number;
  receivedAtMs: number;
}

/** Estimates a player's position between its status events. */
export class PlaybackClock {
  private status = INITIAL_PLAYBACK_STATUS;
  private anchors: Anchor[] = [];

  /** Returns true if `status` continues uninterrupted playback, false after a seek or a pause. */
  update(status: PlaybackStatus, nowMs: number): boolean {
    const isContinuous =
      isAdvancing(this.status) &&
      isAdvancing(status) &&
      status.rate === this.status.rate &&
      status.positionMs >= this.status.positionMs &&
      Math.abs(this.getPositionMs(nowMs) - status.positionMs) <= MAX_DELIVERY_DELAY_MS;
    const retainedAnchors = isContinuous ? this.anchors.slice(1 - ANCHOR_COUNT) : [];
    this.anchors = [...retainedAnchors, { positionMs: status.positionMs, receivedAtMs: nowMs }];
    this.status = status;
    return isContinuous;
  }

  getPositionMs(nowMs: number): number {
    const latestAnchor = this.anchors.at(-1);
    if (!latestAnchor || !isAdvancing(this.status)) return this.status.positionMs;
    const limitedNowMs = Math.min(nowMs, latestAnchor.receivedAtMs + MAX_EXTRAPOLATION_MS);
    // Delivery delay only ever makes an anchor lag, so the furthest estimate is the best one.
    return Math.max(
      ...this.anchors.map(
        (anchor) => anchor.positionMs + (limitedNowMs - anchor.receivedAtMs) * this.status.rate,
      ),
    );
  }
}
