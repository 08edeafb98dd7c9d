import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { places } from './places';

/** A detail slides in and can be swiped back. A place appears at once, and is in the back stack only once. */
export function Pages() {
  return (
    <Stack screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }}>
      {places.map(({ key, href }) => (
        <Stack.Screen
          key={key}
          name={href.slice(1) || 'index'}
          dangerouslySingular
          options={{ animation: 'none', gestureEnabled: false }}
        />
      ))}
    </Stack>
  );
}
