/** Only browsers have a document to name. */
export function useDocumentTitle(_title: string): void {}
