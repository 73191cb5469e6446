import { z } from "zod";

const ERRORS = {
  bad_input: [400, "Something in that isn't right."],
  signed_out: [401, "Sign in to continue."],
  wrong_password: [401, "That e-mail and password don't match."],
  refused: [403, "Access refused. You don't have permission for this."],
  not_a_member: [403, "Access refused. You aren't a member of this academy."],
  not_found: [404, "We couldn't find that."],
  conflict: [409, "That clashes with something already saved."],
  session_locked: [409, "This session locked 7 days after it finished."],
  session_cancelled: [409, "This session was cancelled."],
  too_large: [413, "That is too large to send."],
  too_fast: [429, "Too many tries. Wait a few minutes, then try again."],
  server_fault: [500, "Something went wrong on our side."],
  unavailable: [503, "Rollaway is unavailable right now. Try again shortly."],
} as const;

export type ErrorCode = keyof typeof ERRORS;

const issueSchema = z.looseObject({ path: z.string(), message: z.string() });
export type Issue = z.infer<typeof issueSchema>;

export const errorCodeSchema = z.enum(Object.keys(ERRORS) as ErrorCode[]);

export const errorReplySchema = z.object({
  error: z.string(),
  code: errorCodeSchema,
  issues: z.array(issueSchema).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** The API's own "no": thrown by the server's services, and again by the app's client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: (typeof ERRORS)[ErrorCode][0];
  readonly issues: Issue[] | undefined;

  constructor(code: ErrorCode, message: string = ERRORS[code][1], issues?: Issue[]) {
    super(message);
    this.code = code;
    this.status = ERRORS[code][0];
    this.issues = issues;
  }

  toReply(): ErrorReply {
    return { error: this.message, code: this.code, issues: this.issues };
  }
}

/** An error that a form shows beneath one field. */
export function fieldError(code: ErrorCode, path: string, message: string): ApiError {
  return new ApiError(code, message, [{ path, message }]);
}

const MAX_REPORTED_ISSUES = 20;

export function invalidInput(error: z.ZodError): ApiError {
  const issues = error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => ({ path: issue.path.join("."), message: issue.message }));
  return new ApiError("bad_input", issues[0]?.message, issues);
}

/** The message for an issue whose schema defines none. Zod's own defaults are not written for users. */
function describeIssue({ path = [], input }: z.core.$ZodRawIssue): string {
  const field = path.filter((key) => typeof key === "string").at(-1);
  if (!field) return ERRORS.bad_input[1];
  return input === undefined ? `A value for “${field}” is required.` : `The value for “${field}” isn't valid.`;
}

/** Returns `value` as parsed by `schema`, or throws a `bad_input` error. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value, { error: describeIssue });
  if (!result.success) throw invalidInput(result.error);
  return result.data;
}
