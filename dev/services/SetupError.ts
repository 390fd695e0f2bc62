/** A problem with the developer's machine; its one-line message says how to fix it. */
export class SetupError extends Error {}
