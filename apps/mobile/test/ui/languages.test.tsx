import { act, render, renderHook, screen } from '@testing-library/react-native';
import { errorMessage, i18n, setLanguage, useClockChoice, useFormat } from '@/i18n';
import { NumberField } from '@/ui';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'CA', languageTag: 'en-CA' }],
  getCalendars: () => [{ timeZone: 'America/Toronto', uses24hourClock: false }],
}));

test('dates, numbers, plurals and errors follow the language and the region, and times the chosen clock', async () => {
  const { result: format } = await renderHook(useFormat);
  expect([format.current.date('2026-03-02'), format.current.clock('17:30')]).toEqual(['Mon, Mar 2', '5:30 PM']);
  expect(format.current.list(['Ana', 'Ben', 'Eva'])).toBe('Ana, Ben and Eva');

  await act(() => setLanguage('fr'));
  await act(() => useClockChoice.setState('h23'));
  expect(format.current.languageTag).toBe('fr-CA-u-hc-h23');
  expect([format.current.date('2026-03-02'), format.current.clock('17:30')]).toEqual(['lun. 2 mars', '17:30']);
  expect(errorMessage({ code: 'RANGE_TOO_LONG', message: 'Choose at most 93 days.' })).toBe(
    'Choisissez 93 jours au plus.',
  );

  i18n.addResourceBundle('fr', 'test', { days_one: '{{count}} jour en {{year}}', days_other: '{{count}} jours' });
  expect(i18n.t('test:days', { count: 1.5, year: 2026 })).toBe('1,5 jour en 2026');
  await render(<NumberField kind="decimal" label="Jours" value={2.5} onChange={() => {}} />);
  expect(screen.getByLabelText('Jours')).toHaveDisplayValue('2,5');
});
