import type { ViewProps } from 'react-native';

/** Lets a screen reader or a switch fire a control that a plain tap must not. */
export function useActivation(activate: () => void): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: activate,
    onAccessibilityTap: activate,
  };
}
