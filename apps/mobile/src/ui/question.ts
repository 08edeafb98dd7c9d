export interface Question {
  title: string;
  message: string;
  /** Names the action, such as "Delete shift". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}
