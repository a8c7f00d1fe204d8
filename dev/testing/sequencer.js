const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * On a cold cache, the first rendered test spends most of a minute on transforming React Native.
 * The other workers run the plain tests meanwhile, instead of each doing the same work.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const slowestFirst = super.sort(tests);
    const firstScreen = slowestFirst
      .filter(({ path }) => path.endsWith('-screen.test.tsx'))
      .slice(0, 1);
    const plain = slowestFirst.filter(({ path }) => path.endsWith('.test.ts'));
    return [...new Set([...firstScreen, ...plain, ...slowestFirst])];
  }
};
