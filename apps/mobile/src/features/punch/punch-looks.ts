/** Each punch has one colour and one icon, wherever it is made. */
export const PUNCH_LOOKS = {
  in: { tone: 'success', icon: 'clockIn' },
  break_start: { tone: 'caution', icon: 'break' },
  break_end: { tone: 'success', icon: 'clockIn' },
  out: { tone: 'action', icon: 'clockOut' },
} as const;
