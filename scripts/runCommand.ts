/** Runs a command's work. If it fails, prints why in one line and exits. */
export function runCommand(work: () => Promise<unknown>) {
  work().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
