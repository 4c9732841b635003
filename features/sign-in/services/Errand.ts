import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';

const RETRY_MS = 30_000;

/** Work that needs the server, tried in the background until it goes through. */
export class Errand {
  private cancel: Cancel | null = null;

  constructor(
    private readonly deps: Pick<Core, 'clock'>,
    private readonly work: () => Promise<void>
  ) {}

  begin(): void {
    this.abandon();
    let wanted = true;
    this.cancel = () => (wanted = false);
    this.work().catch(() => {
      if (wanted) this.cancel = this.deps.clock.after(RETRY_MS, () => this.begin());
    });
  }

  abandon(): void {
    this.cancel?.();
  }
}
