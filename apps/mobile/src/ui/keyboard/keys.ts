import type { ViewProps } from 'react-native';

// Phones move the focus with the arrow keys by themselves.
export const choiceKeys: ViewProps = {};
export const rowKeys: ViewProps = {};
export const recycledRowKeys: ViewProps = {};
export const choiceTabStop = (_isStop: boolean): Pick<ViewProps, 'tabIndex'> => ({});
export const mapKeys = (_actions: MapActions): ViewProps => ({});

export interface MapActions {
  pan: (by: { x: number; y: number }) => void;
  zoom: (by: number) => void;
  pickCentre: () => void;
}
