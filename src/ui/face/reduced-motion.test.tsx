import { render, screen } from '@testing-library/react-native';

import { DEFAULT_APPEARANCE } from '@/core/appearance';
import { formatTime } from '@/core/time';

import { FacePreview } from './face-preview';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: () => true,
}));

function flipClockAt(seconds: number) {
  const reading = { status: 'running', seconds, time: formatTime(seconds), label: '' } as const;
  return (
    <FacePreview
      appearance={{ ...DEFAULT_APPEARANCE, styleId: 'flip' }}
      reading={reading}
      width={300}
      height={160}
    />
  );
}

test('with reduced motion, a card changes without a falling flap', async () => {
  await render(flipClockAt(1499));

  await screen.rerender(flipClockAt(1498));

  const parts = screen.getAllByTestId(/digit-3|falling-flap/, { includeHiddenElements: true });
  expect(parts.map(({ props }) => props.testID)).toEqual(['digit-3']);
});
