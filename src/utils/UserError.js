/** An error whose message is written for the user, and is shown as it is, over any `detail`. */
export class UserError extends Error {
  constructor(message, { detail, ...options } = {}) {
    super(message, options);
    this.detail = detail;
  }
}
