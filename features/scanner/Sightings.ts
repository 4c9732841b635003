const OUT_OF_SIGHT_MS = 1500;

/** A camera reports a code for as long as it sees it. It counts again only after it has been out of sight. */
export class Sightings {
  private readonly lastSeen = new Map<string, number>();

  isNew(code: string, at: number): boolean {
    const before = this.lastSeen.get(code) ?? -Infinity;
    this.lastSeen.set(code, at);
    return at - before > OUT_OF_SIGHT_MS;
  }
}
