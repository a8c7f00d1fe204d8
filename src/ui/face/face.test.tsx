import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { DEFAULT_APPEARANCE, STYLE_IDS, type StyleId } from '@/core/appearance';
import type { Reading } from '@/core/reading';
import { formatTime } from '@/core/time';

import { Face, type FaceProps } from './face';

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
const hostNodes = () => screen.container.queryAll(() => true);
const flaps = () => screen.queryAllByTestId('falling-flap', HIDDEN);

/** React hands a host node new props whenever it renders it again. */
async function canvasesRedrawnBy(change: () => Promise<void>) {
  const canvases = () =>
    hostNodes()
      .filter(({ type }) => type === 'RNSVGSvgView')
      .map(({ props }) => props);
  const before = canvases();
  await change();
  return canvases()
    .filter((props) => !before.includes(props))
    .map(({ testID }) => testID);
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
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

  test('takes at most 40 host nodes, label and all', async () => {
    await show({ styleId });

    expect(hostNodes().length).toBeLessThanOrEqual(40);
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

  test('lets no flap fall for a pause', async () => {
    await show({ styleId: 'flip' });

    await screen.rerender(face({ styleId: 'flip', status: 'paused' }));

    expect(flaps()).toHaveLength(0);
  });
});

describe('the hundredths', () => {
  const running = { elapsedMs: () => Date.now(), isRunning: true };

  test('run without redrawing the large digits', async () => {
    await show({ hundredths: running });

    expect(await canvasesRedrawnBy(() => wait(250))).toEqual(['hundredths-0', 'hundredths-1']);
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
