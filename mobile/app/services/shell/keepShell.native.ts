/** A phone app carries its own code and fonts, so there is nothing to keep. */
export function keepShell(): void {}
