import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import * as Kit from '@/ui';

const nothing = () => {};
const options = [{ value: 'a', label: 'North' }];
const choice = { label: 'Branch', options, onChange: nothing };
const table = {
  label: 'People',
  rows: ['Ana'],
  keyOf: String,
  columns: [],
  renderRow: (row) => <Kit.Text>{row}</Kit.Text>,
};
const monday = { date: '2026-03-02', regularMin: 480, overtimeMin: 30, doubleTimeMin: 0 };
const show = (part) => render(part, { wrapper: GestureHandlerRootView });

test.each([
  ['button', 'Save', {}, () => <Kit.Button label="Save" onPress={nothing} />],
  ['button', 'Save', { busy: true }, () => <Kit.Button busy label="Save" onPress={nothing} />],
  [
    'button',
    'Close',
    { disabled: true },
    () => <Kit.IconButton disabled icon="close" label="Close" onPress={nothing} />,
  ],
  ['button', 'Ana', { selected: true }, () => <Kit.ListRow active title="Ana" onPress={nothing} />],
  ['button', 'Ana', { selected: true }, () => <Kit.DataTable {...table} activeKey="Ana" onRowPress={nothing} />],
  [
    'checkbox',
    'Select Ana',
    { checked: true },
    () => <Kit.DataTable {...table} selection={{ keys: ['Ana'], onChange: nothing, nameOf: String }} />,
  ],
  ['radio', 'North', { checked: true }, () => <Kit.Chips {...choice} value="a" />],
  ['checkbox', 'North', { checked: false }, () => <Kit.MultiChips {...choice} value={[]} />],
  [
    'radio',
    'North',
    { checked: true },
    () => <Kit.OptionsDialog title="Branch" options={options} chosen={['a']} onPick={nothing} onClose={nothing} />,
  ],
  ['tab', 'North', { selected: true }, () => <Kit.Tabs {...choice} value="a" />],
  ['switch', 'Alerts', { checked: true }, () => <Kit.Switch label="Alerts" value onChange={nothing} />],
  ['checkbox', 'Paid', { checked: false }, () => <Kit.Checkbox label="Paid" value={false} onChange={nothing} />],
  ['button', 'Branch: North', {}, () => <Kit.Select {...choice} value="a" />],
  ['button', 'Branch: North', {}, () => <Kit.MultiSelect {...choice} value={['a']} />],
  ['button', /^Day: .*2026/, {}, () => <Kit.DateField label="Day" value="2026-03-02" onChange={nothing} />],
  ['button', 'Show password', {}, () => <Kit.TextField label="Password" kind="password" value="" onChange={nothing} />],
  ['button', 'Clock in', { disabled: false }, () => <Kit.SwipeTrack label="Clock in" onSwipe={nothing} />],
  ['button', /Regular 8:00.*Overtime 0:30/, {}, () => <Kit.HoursBars days={[monday]} onPress={nothing} />],
  ['button', 'Zoom in', {}, () => <Kit.MapView tiles={null} onPick={nothing} />],
  ['progressbar', /Loading/, {}, () => <Kit.Loading />],
])('a screen reader finds the %s "%s" in the state %j', async (role, name, state, Part) => {
  await show(<Part />);
  expect(screen.getByRole(role, { name, ...state })).toBeOnTheScreen();
});

test("a field's error is read out with the field", async () => {
  await show(<Kit.TextField label="Name" hint="As on the payslip" error="Fill this in" value="" onChange={nothing} />);
  expect(screen.getByLabelText('Name')).toBe(screen.getByHintText('Fill this in'));
});

test('VoiceOver is told of a failure and of a toast, which TalkBack reads by itself', async () => {
  const say = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await show(<Kit.Banner kind="error" message="Not saved" />);
  Kit.toast.success('Saved');
  expect(say.mock.calls.map(([text]) => text)).toEqual(Platform.OS === 'ios' ? ['Not saved', 'Saved'] : []);
});
