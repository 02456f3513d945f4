/** Runs an entry point, and ends the process with the reason alone if it cannot do its job. */
export const runCommand = (command: () => Promise<void>): void => {
	command().catch((error: Error) => {
		// A refused connection to a name with several addresses has no message of its own.
		const causes: Error[] = error instanceof AggregateError ? error.errors : [error];
		console.error(causes.map((cause) => cause.message).join("\n"));
		process.exit(1);
	});
};
