export const STEPS = ['fenced', 'rulesConfirmed', 'invited', 'punched'] as const;

/** Where the device remembers that the checklist was put away. */
export const hiddenKeyOf = (companyId: string) => `setup.checklistHidden ${companyId}`;
