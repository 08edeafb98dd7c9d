import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SwipeTrack } from '@/ui';

async function renderTrack(disabled = false) {
  const onSwipe = jest.fn();
  await render(<SwipeTrack label="Clock in" disabled={disabled} onSwipe={onSwipe} />, {
    wrapper: GestureHandlerRootView,
  });
  return { onSwipe, track: screen.getByRole('button', { name: 'Clock in' }) };
}

const activate = (track) => fireEvent(track, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

test('a plain tap does not fire a track', async () => {
  const { onSwipe, track } = await renderTrack();
  await fireEvent.press(track);
  expect(onSwipe).not.toHaveBeenCalled();
});

test('a disabled track says so and ignores a screen reader', async () => {
  const { onSwipe, track } = await renderTrack(true);
  await activate(track);
  expect(track).toBeDisabled();
  expect(onSwipe).not.toHaveBeenCalled();
});

test("a screen reader's action fires a track", async () => {
  const { onSwipe, track } = await renderTrack();
  await activate(track);
  expect(onSwipe).toHaveBeenCalledTimes(1);
});

test.each([
  ['stops short', 150, State.END, 0],
  ['is interrupted by the system', 330, State.CANCELLED, 0],
  ['reaches the end', 330, State.END, 1],
])('a swipe that %s', async (_case, absoluteX, state, times) => {
  const { onSwipe, track } = await renderTrack();
  await fireEvent(track.parent, 'layout', { nativeEvent: { layout: { width: 328 } } });
  await act(async () => {
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN, absoluteX: 50 },
      { state: State.ACTIVE, absoluteX: 60 },
      { absoluteX },
      { state, absoluteX },
    ]);
  });
  expect(onSwipe).toHaveBeenCalledTimes(times);
});
