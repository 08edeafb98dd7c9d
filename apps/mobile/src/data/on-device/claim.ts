/** A phone runs the app once, so its database is always free. */
export async function claimDatabase(): Promise<void> {}
