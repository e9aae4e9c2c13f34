const { withXcodeProject } = require('expo/config-plugins');

const NAME = 'Check the Xcode version';
const MESSAGE =
  'Build with Xcode 26. Expo SDK 55 has no scene life cycle, so an app built with Xcode 27 stops at launch.';
const SCRIPT = `if [ $XCODE_VERSION_MAJOR -ge 2700 ]; then echo 'error: ${MESSAGE}'; exit 1; fi`;

module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const { uuid, firstTarget } = project.getFirstTarget();
    if (firstTarget.buildPhases.some(({ comment }) => comment === NAME)) return mod;
    project.addBuildPhase([], 'PBXShellScriptBuildPhase', NAME, uuid, { shellPath: '/bin/sh', shellScript: SCRIPT });
    firstTarget.buildPhases.unshift(firstTarget.buildPhases.pop());
    return mod;
  });
