/**
 * A rule said no, and nothing changed. The code names the rule; the till shows the text that has it as its key,
 * such as `sell:refusal.pumpBusy`, filled in with the details.
 */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly details: Record<string, string | number> = {}
  ) {
    super(code);
    this.name = 'Refusal';
  }
}
