/** An All that could not be sent for this long would surprise the room more than it would help. */
const MAX_RESEND_AGE_MS = 60_000;
const MAX_REMEMBERED_ID_COUNT = 64;

/** Makes each All take effect once, whichever transports carry it and however late. */
export class MuteAllTracker {
  /** Id of the last All that the server reported: empty when there was none, undefined before the first join. */
  lastServerId: string | undefined;

  private appliedIds: string[] = [];
  private unconfirmed: { id: string; sentAtMs: number } | null = null;

  /** Returns false when `id` has been applied before. */
  markApplied(id: string): boolean {
    if (this.appliedIds.includes(id)) return false;
    this.appliedIds = [id, ...this.appliedIds].slice(0, MAX_REMEMBERED_ID_COUNT);
    return true;
  }

  recordSent(id: string, nowMs: number): void {
    this.unconfirmed = { id, sentAtMs: nowMs };
  }

  recordServerId(id: string): void {
    this.lastServerId = id;
    if (this.unconfirmed?.id === id) this.unconfirmed = null;
  }

  /** Returns the id of this phone's All when the server has not confirmed it. */
  getIdToResend(nowMs: number): string | null {
    return this.unconfirmed && nowMs - this.unconfirmed.sentAtMs <= MAX_RESEND_AGE_MS ? this.unconfirmed.id : null;
  }
}
