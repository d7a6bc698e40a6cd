import type { ZodError } from 'zod';

/** Thrown to answer a request with `{ error: reason }`. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, reason: string) {
    super(reason);
    this.statusCode = statusCode;
  }
}

export function describeIssue({ issues: [issue] }: ZodError): string {
  return issue?.path.length ? `${issue.path.join('.')}: ${issue.message}` : String(issue?.message);
}
