import type { Fix, LocationPermission } from './ports';

// Safari goes on answering "prompt" after the person has chosen, so the last real outcome counts too.
let lastOutcome: LocationPermission = 'undetermined';

const queryPermission = () => navigator.permissions.query({ name: 'geolocation' });

export async function readPermission(): Promise<LocationPermission> {
  if (!isSecureContext) return 'insecure';
  const { state } = await queryPermission();
  return state === 'prompt' ? lastOutcome : state;
}

/** A browser asks only when a position is wanted. The shortest timeout gets the answer without waiting for one. */
export async function askPermission(): Promise<LocationPermission> {
  await readFix(1).catch(() => null);
  return readPermission();
}

export function watchPermission(listener: () => void): () => void {
  const onChange = () => {
    lastOutcome = 'undetermined';
    listener();
  };
  const status = queryPermission();
  status.then((watched) => watched.addEventListener('change', onChange));
  return () => void status.then((watched) => watched.removeEventListener('change', onChange));
}

/** A page cannot open the browser's settings. */
export const openSettings: (() => Promise<void>) | null = null;

export const readFix = (withinMs: number) =>
  new Promise<Fix>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        lastOutcome = 'granted';
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked: false });
      },
      (error) => {
        lastOutcome = error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
        reject(error);
      },
      { enableHighAccuracy: true, maximumAge: 0, timeout: withinMs },
    ),
  );
