import { msg } from '@lingui/core/macro';

import type { Template, TemplateBlock } from './template';

const CIRCUIT = [
  'jumpingJacks',
  'wallSit',
  'pushUps',
  'crunches',
  'stepUps',
  'squats',
  'dips',
  'plank',
  'highKnees',
  'lunges',
  'tPushUps',
  'sidePlank',
] as const;

function withRestsBetween(efforts: TemplateBlock[], restSec: number): TemplateBlock[] {
  const rest: TemplateBlock = ['rest', restSec, 'green', 'rising'];
  return efforts.flatMap((effort) => [effort, rest]).slice(0, -1);
}

/** A block's sound announces what follows it: rising for an effort, and falling for a rest. */
export const WORKOUTS: Template[] = [
  {
    id: 'tabata',
    name: msg`Tabata 20/10 ×8`,
    description: msg`Eight all-out bursts with short rests.`,
    blocks: [
      ['work', 20, 'red', 'falling'],
      ['rest', 10, 'green', 'rising'],
    ],
    rounds: 8,
    hasGaps: false,
  },
  {
    id: 'plank-ladder',
    name: msg`Plank ladder`,
    description: msg`Four holds, from 20 seconds up to a minute.`,
    blocks: withRestsBetween(
      [20, 30, 45, 60].map((holdSec) => ['plank', holdSec, 'orange', 'falling']),
      15,
    ),
    rounds: 1,
    hasGaps: true,
  },
  {
    id: 'every-minute',
    name: msg`Every minute on the minute`,
    description: msg`Do your set, then rest until the next minute.`,
    blocks: [['go', 60, 'red', 'rising']],
    rounds: 10,
    hasGaps: false,
  },
  {
    id: 'seven-minutes',
    name: msg`Seven-minute workout`,
    description: msg`Twelve exercises, with just a wall and a chair.`,
    blocks: withRestsBetween(
      CIRCUIT.map((exercise) => [exercise, 30, 'orange', 'falling']),
      10,
    ),
    rounds: 1,
    hasGaps: false,
  },
  {
    id: 'boxing',
    name: msg`Boxing rounds`,
    description: msg`Twelve rounds of three minutes, a minute apart.`,
    blocks: [
      ['fight', 180, 'red', 'falling'],
      ['rest', 60, 'green', 'rising'],
    ],
    rounds: 12,
    skipsLastBlock: true,
    hasGaps: false,
    warningsSec: [10],
  },
  {
    id: 'three-tabatas',
    name: msg`Three Tabatas`,
    description: msg`Three sets of eight bursts, a minute apart.`,
    warmUp: ['getReady', 10, 'yellow', 'rising'],
    blocks: [
      ['work', 20, 'red', 'falling'],
      ['rest', 10, 'green', 'rising'],
    ],
    rounds: 8,
    sets: 3,
    setRest: ['recover', 60, 'blue', 'rising'],
    skipsLastBlock: true,
    hasGaps: false,
  },
  {
    id: 'norwegian',
    name: msg`Norwegian 4×4`,
    description: msg`Four hard efforts of four minutes, for endurance.`,
    warmUp: ['warmUp', 600, 'yellow', 'rising'],
    blocks: [
      ['hard', 240, 'red', 'falling'],
      ['easy', 180, 'green', 'rising'],
    ],
    rounds: 4,
    coolDown: ['coolDown', 300, 'blue'],
    skipsLastBlock: true,
    hasGaps: false,
  },
  {
    id: 'run-and-walk',
    name: msg`Run and walk, first week`,
    description: msg`A gentle start: one minute of running at a time.`,
    warmUp: ['warmUp', 300, 'yellow', 'rising'],
    blocks: [
      ['run', 60, 'red', 'falling'],
      ['walk', 90, 'green', 'rising'],
    ],
    rounds: 8,
    coolDown: ['coolDown', 300, 'blue'],
    hasGaps: false,
  },
];
