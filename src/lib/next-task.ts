/** Resolves once the screen and its input have had a turn. */
export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
