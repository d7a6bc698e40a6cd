/** Thrown to answer a request with `{ error: reason }`. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, reason: string) {
    super(reason);
    this.statusCode = statusCode;
  }
}
