import { fireEvent, render, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import * as v from 'valibot';
import { DurationField, FormDialog, NumberField, TextField, TimeZoneField, useForm } from '@/ui';

const schema = v.pipe(
  v.object({
    name: v.pipe(v.string(), v.trim(), v.nonEmpty('Enter a name.')),
    lng: v.number(),
    minutes: v.number(),
    timeZone: v.string(),
  }),
  v.check(({ name }) => name !== 'Nowhere', 'That site is closed.'),
);

function SiteForm({ save = () => {}, onClose = () => {} }) {
  const form = useForm(schema, { name: '', lng: 2, minutes: 480, timeZone: 'Asia/Calcutta' }, save);
  return (
    <FormDialog title="Site" form={form} onClose={onClose}>
      <TextField label="Name" {...form.field('name')} />
      <NumberField label="Longitude" kind="signed" {...form.field('lng')} />
      <DurationField label="Overtime" {...form.field('minutes')} />
      <TimeZoneField label="Zone" {...form.field('timeZone')} />
    </FormDialog>
  );
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a refused field shows its error until it is put right, and nothing is saved', async () => {
  const save = jest.fn();
  await render(<SiteForm save={save} />);
  await type('Longitude', '');
  await press('Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  await type('Name', 'Depot');
  expect(screen.queryByText('Enter a name.')).toBeNull();
  expect(save).not.toHaveBeenCalled();
});

test('a rule about the whole form is shown beside the buttons', async () => {
  const save = jest.fn();
  await render(<SiteForm save={save} />);
  await type('Name', 'Nowhere');
  await press('Save');
  expect(await screen.findByText('That site is closed.')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

test.each([
  [new TypeError('Network request failed'), /Check your connection/],
  [Object.assign(new Error('That name is taken.'), { code: 'CONFLICT' }), 'That name is taken.'],
  [Object.assign(new Error('Internal server error'), { code: 'INTERNAL_SERVER_ERROR' }), /tell your admin/],
])('a save that fails with %s says why and keeps the text', async (error, shown) => {
  await render(<SiteForm save={() => Promise.reject(error)} />);
  await type('Name', 'Depot');
  await press('Save');
  expect(await screen.findByText(shown)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot');
});

test('closing a changed form asks first', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const answer = (text) =>
    alert.mockImplementation((_title, _message, buttons) => buttons.find((button) => button.text === text).onPress());
  const onClose = jest.fn();
  await render(<SiteForm onClose={onClose} />);
  await type('Name', 'Depot');
  answer('Keep editing');
  await press('Close');
  expect(onClose).not.toHaveBeenCalled();
  answer('Discard');
  await press('Cancel');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('what was typed and picked is saved as parsed values', async () => {
  const save = jest.fn();
  await render(<SiteForm save={save} />);
  await type('Name', ' Depot ');
  for (const text of ['-', '-3,', '-3,7', '-3,7x']) await type('Longitude', text);
  await type('Overtime, minutes', '30');
  await fireEvent.press(await screen.findByRole('button', { name: 'Zone: Calcutta, India' }));
  await type('Search by city or country', 'SAO paulo');
  await fireEvent.press(screen.getByRole('radio', { name: /Brazil/ }));
  await press('Save');
  expect(save.mock.calls).toEqual([[{ name: 'Depot', lng: -3.7, minutes: 510, timeZone: 'America/Sao_Paulo' }]]);
});
