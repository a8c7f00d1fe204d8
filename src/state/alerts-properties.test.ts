import * as fc from 'fast-check';

import { createPhone } from '../../dev/stand-ins/phone';
import { launch, launchAndStart, pass } from '../../dev/testing/launch';
import { tabata } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

// Whole tens of seconds land on the very instant of a boundary, and the shortest just after it.
const durations = fc.oneof(fc.constantFrom(10_000, 20_000), fc.nat(50), fc.nat(70_000));
const histories = fc.array(
  fc.tuple(fc.constantFrom('watched', 'paused', 'away', 'killed'), durations),
);

test('however the app is paused, left and killed, each of 16 boundaries sounds once', async () => {
  const soundsOnce = fc.asyncProperty(histories, async (history) => {
    fakeTheClock();
    const phone = createPhone();
    let launched = await launchAndStart(tabata(), phone);

    for (const [situation, ms] of history) {
      if (situation === 'watched') {
        await pass(ms);
      } else if (situation === 'paused') {
        launched.app.run.command({ type: 'pause' });
        await pass(ms);
        launched.app.run.command({ type: 'resume' });
      } else if (situation === 'away') {
        phone.isInFront.set(false);
        await pass(ms);
        phone.isInFront.set(true);
      } else {
        launched.kill();
        phone.isInFront.set(false);
        await pass(ms);
        phone.isInFront.set(true);
        launched = await launch(phone);
      }
      await pass(0);
    }
    await pass(240_000);

    expect(phone.sounds.length + phone.alertsGiven.length).toBe(16);
  });

  await fc.assert(soundsOnce, { seed: 1, numRuns: 20 });
});
