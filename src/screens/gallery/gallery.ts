import { msg } from '@lingui/core/macro';

import type { Template } from './template';
import { WORKOUTS } from './workouts';

const FOCUS: Template[] = [
  {
    id: 'deep-work',
    name: msg`Deep work 52/17`,
    description: msg`Three long stretches, with real breaks between.`,
    blocks: [
      ['focus', 52 * 60, 'purple'],
      ['shortBreak', 17 * 60, 'green'],
    ],
    rounds: 3,
    skipsLastBlock: true,
    hasGaps: true,
  },
  {
    id: 'long-pomodoro',
    name: msg`Long Pomodoro 50/10`,
    description: msg`For work that needs more than 25 minutes.`,
    blocks: [
      ['focus', 50 * 60, 'red'],
      ['shortBreak', 10 * 60, 'green'],
    ],
    rounds: 4,
    skipsLastBlock: true,
    hasGaps: true,
  },
];

const TALKS: Template[] = [
  {
    id: 'twenty-slides',
    name: msg`20 slides of 20 seconds`,
    description: msg`A short talk that keeps moving.`,
    blocks: [['slide', 20, 'blue']],
    rounds: 20,
    hasGaps: false,
  },
  {
    id: 'seven-minute-speech',
    name: msg`Seven-minute speech`,
    description: msg`Amber with two minutes left, red with one.`,
    blocks: [['speak', 7 * 60, 'green']],
    rounds: 1,
    hasGaps: false,
    warningsSec: [120, 60],
  },
  {
    id: 'twenty-minute-talk',
    name: msg`Twenty-minute talk`,
    description: msg`Amber with five minutes left, red with one.`,
    blocks: [['speak', 20 * 60, 'green']],
    rounds: 1,
    hasGaps: false,
    warningsSec: [300, 60],
  },
  {
    id: 'workshop',
    name: msg`Workshop 1-2-4-All`,
    description: msg`Think alone, in pairs, in fours, then all together.`,
    blocks: [
      ['alone', 60, 'blue'],
      ['pairs', 120, 'purple'],
      ['fours', 240, 'pink'],
      ['everyone', 300, 'orange'],
    ],
    rounds: 1,
    hasGaps: true,
  },
];

const KITCHEN: Template[] = [
  {
    id: 'pour-over',
    name: msg`Pour-over coffee`,
    description: msg`Wet the grounds, pour twice and let it drain.`,
    blocks: [
      ['bloom', 45, 'yellow'],
      ['firstPour', 30, 'orange'],
      ['secondPour', 30, 'red'],
      ['drain', 105, 'blue'],
    ],
    rounds: 1,
    hasGaps: false,
  },
  {
    id: 'french-press',
    name: msg`French press`,
    description: msg`Steep, stir and let the grounds settle.`,
    blocks: [
      ['steep', 240, 'orange'],
      ['stir', 15, 'red'],
      ['settle', 300, 'blue'],
    ],
    rounds: 1,
    hasGaps: true,
  },
];

export const GALLERY = [
  { title: msg`Workouts`, templates: WORKOUTS },
  { title: msg`Work and study`, templates: FOCUS },
  { title: msg`Talks and classes`, templates: TALKS },
  { title: msg`Kitchen`, templates: KITCHEN },
];
