/** Resolves whether the sheet is used or dismissed, since Android cannot tell which. Rejects if it cannot open. */
export type ShareSheet = { share: (text: string) => Promise<void> };
