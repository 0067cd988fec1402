/** Ends an entry point with the error's message and no stack trace. */
export function exitWithError(error: unknown): never {
  // A failed connection to a host with several addresses is an AggregateError without a message.
  const firstError: unknown = error instanceof AggregateError ? error.errors[0] : error;
  console.error(firstError instanceof Error ? firstError.message : firstError);
  process.exit(1);
}
