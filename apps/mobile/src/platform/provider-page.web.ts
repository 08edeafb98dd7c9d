export const RETURN_TO: 'web' | 'app' = 'web';

export const openProviderPage = async (url: string): Promise<void> => location.assign(url);
