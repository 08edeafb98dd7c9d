import { Stack } from 'expo-router';
import { places } from './places';

const isPlace = (routeName: string) => places.some(({ href }) => href === `/${routeName.replace(/\/?index$/, '')}`);

/** A detail slides in and can be swiped back, while a place from the tab bar appears at once. */
export function Pages() {
  return (
    <Stack
      screenOptions={({ route }) => ({ headerShown: false, animation: isPlace(route.name) ? 'none' : 'default' })}
    />
  );
}
