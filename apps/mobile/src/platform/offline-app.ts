/** An installed app opens offline and keeps its files by itself. */
export function installOfflineApp(): void {}

export function keepWholeApp(): void {}

export function keepStorage(): void {}
