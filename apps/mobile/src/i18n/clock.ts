import { create } from 'zustand';

export const CLOCKS = ['device', 'h12', 'h23'] as const;
export type Clock = (typeof CLOCKS)[number];

/** Whether times are written with 12 or 24 hours. */
export const useClockChoice = create<Clock>(() => 'device');
