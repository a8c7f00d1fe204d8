import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DEFAULT_APPEARANCE, STYLE_IDS, type StyleId } from '@/core/appearance';
import type { Reading } from '@/core/reading';
import { formatTime } from '@/core/time';

import { Face, type FaceProps } from './face';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const HIDDEN = { includeHiddenElements: true };
const onCommit = jest.fn();

type Given = Partial<Reading> & Pick<FaceProps, 'hundredths'> & { styleId?: StyleId };

function face({ styleId = 'dotMatrix', seconds = 1499, hundredths, ...reading }: Given = {}) {
  return (
    <Profiler id="face" onRender={onCommit}>
      <Face
        appearance={{ ...DEFAULT_APPEARANCE, styleId }}
        reading={{
          status: 'running',
          label: 'Work 2/4',
          seconds,
          time: formatTime(seconds),
          ...reading,
        }}
        width={734}
        height={308}
        hundredths={hundredths}
      />
    </Profiler>
  );
}

async function show(given: Given) {
  await render(face(given));
  onCommit.mockClear();
}

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const canvases = () =>
  screen.container.queryAll(({ type }) => type === 'RNSVGSvgView').map(({ props }) => props);
const flaps = () => screen.queryAllByTestId('falling-flap', HIDDEN);

/** React hands a host node new props whenever it renders it again. */
async function canvasesRedrawnBy(change: () => Promise<void>) {
  const before = canvases();
  await change();
  return canvases()
    .filter((props) => !before.includes(props))
    .map(({ testID }) => testID);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.mocked(useReducedMotion).mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

describe.each(STYLE_IDS)('%s', (styleId) => {
  test('redraws only the digit that a tick changes', async () => {
    await show({ styleId });

    const redrawn = await canvasesRedrawnBy(() =>
      screen.rerender(face({ styleId, seconds: 1498 })),
    );

    expect(redrawn).toEqual(['digit-3']);
  });

  test('commits once a tick, and once more when a flap lands', async () => {
    await show({ styleId });

    await screen.rerender(face({ styleId, seconds: 1498 }));
    await wait(1000);

    expect(onCommit).toHaveBeenCalledTimes(styleId === 'flip' ? 2 : 1);
  });

  test('takes at most 7 canvases, label and all', async () => {
    await show({ styleId });

    expect(canvases().length).toBeLessThanOrEqual(7);
  });

  test('comes to rest after the checkmark has entered', async () => {
    await show({ styleId, status: 'finished', seconds: 0 });
    await wait(1500);

    await wait(100);

    expect(screen.getByTestId('checkmark', HIDDEN)).toBeOnTheScreen();
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('a screen reader passes over the face and its label', async () => {
  await show({ label: '工作' });

  expect(screen.getByText('工作', HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByText('工作')).toBeNull();
});

describe('Flip Clock', () => {
  test('lets a flap fall on each changed card only', async () => {
    await show({ styleId: 'flip', seconds: 1490 });

    await screen.rerender(face({ styleId: 'flip', seconds: 1489 }));

    expect(flaps()).toHaveLength(2);
  });

  test('lets no flap fall with reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await show({ styleId: 'flip' });

    await screen.rerender(face({ styleId: 'flip', seconds: 1498 }));

    expect(flaps()).toHaveLength(0);
  });

  test('lets no flap fall for a pause', async () => {
    await show({ styleId: 'flip' });

    await screen.rerender(face({ styleId: 'flip', status: 'paused' }));

    expect(flaps()).toHaveLength(0);
  });
});

describe('the hundredths', () => {
  const running = { elapsedMs: () => Date.now(), isRunning: true };

  /** A reel moves up by its window's height for each digit. */
  function shownDigits() {
    return screen.getAllByTestId('reel', HIDDEN).map((reel) => {
      const { height } = StyleSheet.flatten(reel.parent?.props.style);
      const { transform } = reel.props.jestAnimatedStyle.value;
      return Math.abs(transform[0].translateY / height);
    });
  }

  test('count on between two ticks', async () => {
    await show({ hundredths: running });

    await wait(750);

    expect(shownDigits()[0]).toBe(7);
  });

  test('count without a React commit', async () => {
    await show({ hundredths: running });

    await wait(750);

    expect(onCommit).not.toHaveBeenCalled();
  });

  test('stop at the stopwatch’s own time, rounded down', async () => {
    await show({ hundredths: running });

    await screen.rerender(face({ hundredths: { elapsedMs: () => 61_279, isRunning: false } }));
    await wait(100);

    expect(shownDigits()).toEqual([2, 7]);
  });

  test('cost nothing once stopped', async () => {
    await show({ hundredths: running });
    await screen.rerender(face({ hundredths: { ...running, isRunning: false } }));
    onCommit.mockClear();

    await wait(1000);

    expect(onCommit).not.toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });
});
