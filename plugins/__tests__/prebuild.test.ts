import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FAKE_REGION } from '../../dev/fakeSystem';
import { parsePaneValues, toPaneValues } from '../../src/lib/settings/paneValues';
import { getDefaultSettings } from '../../src/lib/settings/settings';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const DEFAULT_SETTINGS = getDefaultSettings({ ...FAKE_REGION, currencyCode: null });
const MAPS_API_KEY = 'test-maps-key';

let projectDirectory: string;

function runExpo(commandArguments: string[], mapsApiKey: string) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', GOOGLE_MAPS_API_KEY: mapsApiKey },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readProjectFile(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readPlist(fileName: string) {
  return plist.parse(readProjectFile(`ios/Sennight/${fileName}`));
}

function readPaneChoices() {
  return readPlist('Settings.bundle/Root.plist').PreferenceSpecifiers.filter(({ Key }) => Key);
}

function readManifest() {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

// Prebuild writes into its project, so it runs in a temporary one.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'sennight-prebuild-'));
  for (const name of ['app.config.ts', 'package.json']) {
    copyFileSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins']) {
    symlinkSync(
      path.join(REPOSITORY_DIRECTORY, name),
      path.join(projectDirectory, name),
      'junction',
    );
  }
  runExpo(['prebuild', '--no-install'], MAPS_API_KEY);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  it('copies Settings.bundle into the app', () => {
    const xcodeProject = readProjectFile('ios/Sennight.xcodeproj/project.pbxproj');

    expect(xcodeProject).toContain('Settings.bundle in Resources');
  });

  it('lists every setting with its default in Settings.bundle', () => {
    const entries = readPaneChoices().map(({ Key, DefaultValue }) => [Key, DefaultValue]);

    expect(Object.fromEntries(entries)).toEqual(toPaneValues(DEFAULT_SETTINGS));
  });

  it.each(Object.keys(DEFAULT_SETTINGS))('offers only valid values for %s', (key) => {
    const { Values } = readPaneChoices().find(({ Key }) => Key === key);

    const parsedValues = Values.map(
      (value) => parsePaneValues({ [key]: value }, DEFAULT_SETTINGS)[key],
    );

    expect(parsedValues.map(String)).toEqual(Values);
  });

  it('has no push entitlement', () => {
    expect(readProjectFile('ios/Sennight/Sennight.entitlements')).not.toContain('aps-environment');
  });

  it.each([
    'Calendars',
    'CalendarsFullAccess',
    'Reminders',
    'RemindersFullAccess',
    'Contacts',
    'LocationWhenInUse',
    'Motion',
  ])('has its own usage description for %s', (name) => {
    expect(readPlist('Info.plist')[`NS${name}UsageDescription`]).toMatch(/^Sennight /);
  });

  it('declares neither background location nor write-only calendar access', () => {
    expect(readProjectFile('ios/Sennight/Info.plist')).not.toMatch(/LocationAlways|WriteOnly/);
  });
});

describe('Android', () => {
  it('exports the activity behind the App info link', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

    const activity = application.activity.find(({ $ }) =>
      $['android:name'].endsWith('.SettingsLinkActivity'),
    );

    expect(activity).toMatchObject({
      $: { 'android:exported': 'true' },
      'intent-filter': [
        { action: [{ $: { 'android:name': 'android.intent.action.APPLICATION_PREFERENCES' } }] },
      ],
    });
  });

  it('declares only the permissions in use', async () => {
    const { manifest } = await readManifest();

    const permissionNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'READ_CALENDAR',
      'READ_CONTACTS',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  it('takes the Maps key from GOOGLE_MAPS_API_KEY', async () => {
    const apiKey = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      await readManifest(),
      'com.google.android.geo.API_KEY',
    );

    expect(apiKey).toBe(MAPS_API_KEY);
  });

  it.each([
    [MAPS_API_KEY, true],
    ['', false],
  ])('with the Maps key %j sets hasAndroidMapsKey to %s', (mapsApiKey, expected) => {
    const config = JSON.parse(runExpo(['config', '--type', 'public', '--json'], mapsApiKey));

    expect(config.extra.hasAndroidMapsKey).toBe(expected);
  });
});
