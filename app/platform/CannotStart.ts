/** A reason for not starting that the user can remove. */
export class CannotStart extends Error {
  constructor(readonly reason: 'openElsewhere' | 'insecurePage') {
    super(reason);
    this.name = 'CannotStart';
  }
}
