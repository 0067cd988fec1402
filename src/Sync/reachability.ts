/**
 * Combines the phone's connectivity with the outcome of the latest request, which also detects
 * Wi-Fi without internet.
 */
export class Reachability {
  private isConnected = true;
  private isServerReachable = true;
  private hasMissedDeadline = false;

  constructor(private readonly onChange: (isOnline: boolean) => void) {}

  get isOnline(): boolean {
    return this.isConnected && this.isServerReachable;
  }

  /** Returns whether the phone has just reconnected. */
  reportConnectivity(isConnected: boolean): boolean {
    const hasReconnected = isConnected && !this.isConnected;
    this.updateState(isConnected, this.isServerReachable);
    return hasReconnected;
  }

  reportRequestOutcome(isServerReachable: boolean): void {
    if (isServerReachable) {
      this.hasMissedDeadline = false;
    }
    this.updateState(this.isConnected, isServerReachable);
  }

  /**
   * Resolves to the value of `response`, or to null if it rejects or takes over `timeoutMs`. While
   * offline, and from one timeout until a request succeeds, it resolves to null without waiting.
   */
  waitForResponse<Result>(response: Promise<Result>, timeoutMs: number): Promise<Result | null> {
    const result = response.catch(() => null);
    if (!this.isOnline || this.hasMissedDeadline) {
      return Promise.resolve(null);
    }
    return new Promise(resolve => {
      const timer = setTimeout(() => {
        this.hasMissedDeadline = true;
        resolve(null);
      }, timeoutMs);
      void result.then(value => {
        clearTimeout(timer);
        resolve(value);
      });
    });
  }

  private updateState(isConnected: boolean, isServerReachable: boolean): void {
    const wasOnline = this.isOnline;
    this.isConnected = isConnected;
    this.isServerReachable = isServerReachable;
    if (this.isOnline !== wasOnline) {
      this.onChange(this.isOnline);
    }
  }
}
