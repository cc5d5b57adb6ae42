import plist from '@expo/plist';
import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createPreferenceSpecifiers } from './preferenceSpecifiers';

/** Adds the Settings.bundle that shows the app's settings in the iOS Settings app. */
export const withSettingsBundle: ConfigPlugin = (config) =>
  withXcodeProject(config, async (projectConfig) => {
    const { projectRoot, platformProjectRoot } = projectConfig.modRequest;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const bundlePath = `${projectName}/Settings.bundle`;
    const bundleDirectory = path.join(platformProjectRoot, bundlePath);

    await mkdir(bundleDirectory, { recursive: true });
    await writeFile(
      path.join(bundleDirectory, 'Root.plist'),
      plist.build({ PreferenceSpecifiers: createPreferenceSpecifiers() }),
    );
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project: projectConfig.modResults,
      filepath: bundlePath,
      groupName: projectName,
      isBuildFile: true,
    });
    return projectConfig;
  });
