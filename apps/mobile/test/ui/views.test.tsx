import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { i18n } from '@/i18n';
import { createFormat } from '@/i18n/format';
import { DataTable, MapView, QueryView, Text } from '@/ui';

const show = (query) =>
  render(<QueryView query={{ fetchStatus: 'idle', ...query }}>{(data) => <Text>{data}</Text>}</QueryView>);

test('a refused query hides its cache and offers another try', async () => {
  const refetch = jest.fn();
  await show({ data: 'Monday', error: Object.assign(new Error('Not permitted.'), { status: 403 }), refetch });
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Not permitted.')).toBeOnTheScreen();
  expect(screen.queryByText('Monday')).toBeNull();
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('offline, a query shows its cache, or says that it has none', async () => {
  await show({ fetchStatus: 'paused', data: 'Monday' });
  expect(screen.getByText('Monday')).toBeOnTheScreen();
  await show({ fetchStatus: 'paused' });
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('a long table draws only the rows in view', async () => {
  const rows = Array.from({ length: 10_000 }, (_, index) => `Row ${index}`);
  await render(
    <DataTable fill label="Rows" rows={rows} keyOf={String} columns={[]} renderRow={(row) => <Text>{row}</Text>} />,
  );
  expect((await screen.findAllByText(/^Row /)).length).toBeLessThan(100);
});

test('a map with no tiles gives its coordinates as text', async () => {
  const pins = [{ lat: 40.4168, lng: -3.7038, accuracyM: 12, label: 'Clock in' }];
  await render(<MapView tiles={null} pins={pins} />, { wrapper: GestureHandlerRootView });
  await fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(screen.getByText('40.41680, -3.70380')).toBeOnTheScreen();
  expect(screen.getByText('±12 m')).toBeOnTheScreen();
});

test('a map of a punch keeps to the fence that the punch is nearest to', async () => {
  const pins = [{ lat: 40.4168, lng: -3.7038, label: 'Clock in' }];
  const fences = [
    { lat: 40.3, lng: -3.7, radiusM: 150, label: 'Cold store' },
    { lat: 40.417, lng: -3.704, radiusM: 200, label: 'Depot' },
  ];
  await render(<MapView tiles={null} pins={pins} fences={fences} />, { wrapper: GestureHandlerRootView });
  expect(screen.getByText(/Depot/)).toBeOnTheScreen();
  expect(screen.queryByText(/Cold store/)).toBeNull();
});

test("times are the branch's, on the device's kind of clock", () => {
  const at = Date.parse('2026-03-01T23:05:00Z');
  const [twelve, twentyFour] = [false, true].map((uses24Hours) => createFormat(i18n.t, 'en-US', uses24Hours));
  expect(twelve.dateTime(at, 'Europe/Madrid')).toBe('Mar 2, 12:05 AM');
  expect(twentyFour.dateTime(at, 'America/New_York')).toBe('Mar 1, 18:05');
  expect(twelve.timer(25 * 3_600_000 + 61_999)).toBe('25:01:01');
  expect([-5, 12, 1440, 2880].map((minutes) => twelve.ago(at, at + minutes * 60_000))).toEqual([
    'just now',
    '12 min ago',
    '1 day ago',
    '2 days ago',
  ]);
});
