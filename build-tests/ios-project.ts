import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  PBXFileSystemSynchronizedBuildFileExceptionSet,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';
import plist from '@expo/plist';

export const project = XcodeProject.open('ios/DotMatrixTimer.xcodeproj/project.pbxproj').rootObject;
export const app = targetNamed('DotMatrixTimer');
export const extension = targetNamed('TimerWidgets');

/** The names of the files that a target compiles, copies or embeds. */
export function filesOf(target: PBXNativeTarget): string[] {
  const listed = target.props.buildPhases
    .flatMap((phase) => phase.props.files)
    .map((file) => file.props.fileRef?.props.path ?? '');
  return [...listed, ...filesFromWidgetFolder(target)].map((file) => path.basename(file));
}

export function plistOf(
  target: PBXNativeTarget,
  setting: 'INFOPLIST_FILE' | 'CODE_SIGN_ENTITLEMENTS',
): Record<string, unknown> {
  const file = path.join('ios', String(target.getDefaultBuildSetting(setting)));
  return plist.parse(readFileSync(file, 'utf8'));
}

/** A folder's exceptions take files away from the target that owns it, and give them to any other. */
function filesFromWidgetFolder(target: PBXNativeTarget): string[] {
  return (extension.props.fileSystemSynchronizedGroups ?? []).flatMap((folder) => {
    const exceptions = (folder.props.exceptions ?? [])
      .filter((set) => PBXFileSystemSynchronizedBuildFileExceptionSet.is(set))
      .filter((set) => set.props.target === target)
      .flatMap((set) => set.props.membershipExceptions ?? []);
    if (target !== extension) return exceptions;

    const files = readdirSync(`targets/${folder.props.path}`, {
      recursive: true,
      encoding: 'utf8',
    });
    return files.filter((file) => !exceptions.includes(file));
  });
}

function targetNamed(name: string): PBXNativeTarget {
  const target = project.props.targets.find(({ props }) => props.name === name);
  if (!target || !PBXNativeTarget.is(target)) throw new Error(`The project has no target ${name}`);
  return target;
}
