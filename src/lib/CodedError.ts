/** An error with a technical `message` and a `code` that a screen maps to localized text. */
export class CodedError<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "CodedError";
    this.code = code;
  }
}

/** Returns the code of `error` if it is one of `knownCodes`, otherwise `"unknown"`. */
export function getErrorCode<Code extends string>(
  error: unknown,
  knownCodes: readonly Code[],
): Code | "unknown" {
  return knownCodes.find((code) => error instanceof CodedError && error.code === code) ?? "unknown";
}
