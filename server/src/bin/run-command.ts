/** Runs an entry point, and reports a failure as one message with no stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // A refused connection to a dual-stack host is an AggregateError with an empty message.
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exit(1);
  }
}
