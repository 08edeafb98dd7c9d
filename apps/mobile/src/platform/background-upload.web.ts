/** A browser uploads while a tab is open. */
export function uploadInBackground(_upload: () => Promise<boolean>): void {}
