import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

export const APP = 'android/app';
export const SURFACES_MODULE = 'modules/android-surfaces/android';
export const OWN_MODULES = [
  SURFACES_MODULE,
  'modules/android-audio/android',
  'modules/app-icon/android',
];

export function readManifest(project: string): Promise<Manifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath(project));
}

export async function readApplication(
  project: string,
): Promise<AndroidConfig.Manifest.ManifestApplication | undefined> {
  return (await readManifest(project)).manifest.application?.[0];
}

/** The folders of React Native and of every library that is linked into the app. */
export function linkedProjects(): string[] {
  const { modules } = autolinking<{ modules: { projects: { sourceDir: string }[] }[] }>('resolve');
  const { dependencies } = autolinking<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>('react-native-config');
  return [
    'node_modules/react-native/ReactAndroid',
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ].map((folder) => path.relative('.', folder));
}

export function hasManifest(project: string): boolean {
  return existsSync(manifestPath(project));
}

function manifestPath(project: string): string {
  return path.join(project, 'src/main/AndroidManifest.xml');
}

function autolinking<T>(command: string): T {
  const args = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('npx', args, { encoding: 'utf8' })) as T;
}
