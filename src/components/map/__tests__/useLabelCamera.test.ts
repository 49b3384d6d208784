import { act, renderHook } from '@testing-library/react-native';

import type { Camera } from '../camera';
import { useLabelCamera } from '../useLabelCamera';

const closeCamera = { x: 0.3, y: 0.4, worldSize: 2048 };
const worldCamera = { x: 0.5, y: 0.5, worldSize: 512 };

function renderMoveToWorldCamera() {
  const hook = renderHook((fittedCamera: Camera) => useLabelCamera(fittedCamera, closeCamera), {
    initialProps: closeCamera,
  });
  hook.rerender(worldCamera);
  return hook.result;
}

it('returns the target from the start of a move', () => {
  expect(renderMoveToWorldCamera().current).toEqual(worldCamera);
});

it('follows the layout camera again after a move', () => {
  const result = renderMoveToWorldCamera();

  act(() => jest.advanceTimersByTime(500));

  expect(result.current).toEqual(closeCamera);
});
