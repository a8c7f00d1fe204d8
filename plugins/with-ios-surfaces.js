const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const {
  IOSConfig,
  withAppDelegate,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

const { locales } = require('../lingui.config');

const {
  addBuildSourceFileToGroup,
  addResourceFileToGroup,
  ensureGroupRecursively,
  getBuildConfigurationsForListId,
} = IOSConfig.XcodeUtils;

const APP_FILES_DIR = 'targets/app';
const RULES_SCRIPT = 'timer-rules.js';
const GROUP_NAME = 'Surfaces';
const FILE_TYPES = {
  '.js': 'sourcecode.javascript',
  '.swift': 'sourcecode.swift',
  '.xcstrings': 'text.json.xcstrings',
};

/** Adds the widget extension in `targets/widget`, and the app's own side of the surfaces. */
module.exports = (config) =>
  withPlugins(config, [
    withAppFiles,
    withRulesScript,
    withLanguages,
    withConnectedModule,
    withAlarmUsageDescription,
    withWeakAlarmKit,
    '@bacons/apple-targets',
  ]);

/** The files are linked, not copied, so that Xcode edits the originals. */
function withAppFiles(config) {
  return withXcodeProject(config, (mod) => {
    for (const file of readdirSync(path.join(mod.modRequest.projectRoot, APP_FILES_DIR))) {
      if (path.extname(file) in FILE_TYPES) addToApp(mod.modResults, `../${APP_FILES_DIR}/${file}`);
    }
    return mod;
  });
}

function withRulesScript(config) {
  return withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const script = execFileSync('npx', ['tsx', 'scripts/build-ios-rules.ts'], { cwd: projectRoot });
    writeFileSync(path.join(platformProjectRoot, RULES_SCRIPT), script);
    addToApp(mod.modResults, RULES_SCRIPT);
    return mod;
  });
}

function withLanguages(config) {
  return withXcodeProject(config, (mod) => {
    for (const locale of locales) {
      mod.modResults.addKnownRegion(locale.includes('-') ? `"${locale}"` : locale);
    }
    return mod;
  });
}

function withConnectedModule(config) {
  const call = 'AppSurfaces.connect()';
  const launchBegins = /didFinishLaunchingWithOptions launchOptions:[^{]+\{\n/;
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(call)) return mod;
    if (!launchBegins.test(contents)) throw new Error(`AppDelegate has no place for ${call}`);
    mod.modResults.contents = contents.replace(launchBegins, `$&    ${call}\n`);
    return mod;
  });
}

/** The string catalogue has the text in every language, and Info.plist needs the English too. */
function withAlarmUsageDescription(config) {
  return withInfoPlist(config, (mod) => {
    const catalogue = path.join(mod.modRequest.projectRoot, APP_FILES_DIR, 'InfoPlist.xcstrings');
    const { strings } = JSON.parse(readFileSync(catalogue, 'utf8'));
    mod.modResults.NSAlarmKitUsageDescription =
      strings.NSAlarmKitUsageDescription.localizations.en.stringUnit.value;
    return mod;
  });
}

/** iOS 18 has no AlarmKit. Both targets inherit this flag from the project. */
function withWeakAlarmKit(config) {
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const { buildConfigurationList } = project.getFirstProject().firstProject;
    for (const [, build] of getBuildConfigurationsForListId(project, buildConfigurationList)) {
      build.buildSettings.OTHER_LDFLAGS = '"$(inherited) -weak_framework AlarmKit"';
    }
    return mod;
  });
}

/** Xcode builds a file by its type, and Expo's project writer knows few types. */
function addToApp(project, filepath) {
  const add = filepath.endsWith('.swift') ? addBuildSourceFileToGroup : addResourceFileToGroup;
  ensureGroupRecursively(project, GROUP_NAME);
  add({ project, filepath, groupName: GROUP_NAME, isBuildFile: true });

  const reference = project.hasFile(filepath);
  reference.explicitFileType = FILE_TYPES[path.extname(filepath)];
  delete reference.lastKnownFileType;
  delete reference.fileEncoding;
}
