import { Loading } from './Loading';
import { Stack } from './layout';

/** Stands in for a screen whose script is on its way. metro.config.js hands it to the router. */
export function SuspenseFallback() {
  return (
    <Stack grow role="main" justify="center">
      <Loading />
    </Stack>
  );
}
