import { singleTimer } from '@/core/modes';

import { getErrors } from './errors';
import { createPhone } from '../../dev/stand-ins/phone';
import { launchAndStart, pass } from '../../dev/testing/launch';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

test.each(['sound', 'icon', 'surfaces'] as const)(
  'a failure of the %s is kept for the banner',
  async (call) => {
    const { app } = await launchAndStart(singleTimer(5), createPhone({ failing: new Set([call]) }));
    await pass(5000);
    expect(getErrors(app)).toEqual([call]);
  },
);
