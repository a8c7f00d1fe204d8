const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const DROP_USED_LINK = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

const KEEP_NEW_LINK = `\
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const INSERTIONS = [
  { tag: 'drop-used-link', anchor: /override fun onCreate\(/, newSrc: DROP_USED_LINK },
  { tag: 'keep-new-link', anchor: /class MainActivity\b/, newSrc: KEEP_NEW_LINK },
];

/**
 * Android restores a closed screen with the link that first opened it, which would start that
 * timer again. A new link reaches such a screen before the router listens, and would be lost.
 */
function withFreshLinks(config) {
  return withMainActivity(config, (mod) => {
    for (const insertion of INSERTIONS) {
      const options = { ...insertion, src: mod.modResults.contents, offset: 1, comment: '//' };
      mod.modResults.contents = CodeGenerator.mergeContents(options).contents;
    }
    return mod;
  });
}

module.exports = { withFreshLinks };
