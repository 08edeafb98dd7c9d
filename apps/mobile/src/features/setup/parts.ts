interface Part {
  id: string;
  name: string;
}

export const optionsOf = (parts: readonly Part[]) => parts.map(({ id, name }) => ({ value: id, label: name }));

export const nameOf = (parts: readonly Part[], id: string | null) => parts.find((part) => part.id === id)?.name ?? '';
