/** A browser keeps no copies, and downloads are the user's own. */
export function removeCachedFiles(): void {}
