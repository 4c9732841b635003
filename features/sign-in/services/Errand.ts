import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';

const RETRY_MS = 30_000;

/** Work that needs the server, tried in the background until it goes through. */
export class Errand {
  private cancel: Cancel | null = null;

  constructor(
    private readonly deps: Pick<Core, 'clock' | 'api'>,
    private readonly work: () => Promise<void>
  ) {}

  begin(): void {
    this.abandon();
    let wanted = true;
    this.cancel = () => (wanted = false);
    this.work().catch(() => {
      if (wanted) this.retryLater();
    });
  }

  abandon(): void {
    this.cancel?.();
  }

  private retryLater(): void {
    const { clock, api } = this.deps;
    const stops = [clock.after(RETRY_MS, () => this.begin()), api.connection.subscribe(({ online }) => online && this.begin())];
    this.cancel = () => stops.forEach(stop => stop());
  }
}
