const { withXcodeProjectBeta } = require('@bacons/apple-targets/build/with-bacons-xcode');
const {
  PBXBuildFile,
  XCLocalSwiftPackageReference,
  XCSwiftPackageProductDependency,
} = require('@bacons/xcode');

const TARGET_NAME = 'AlphaGalWatch';
const PRODUCT_NAME = 'WatchCore';
/** Relative to the generated ios directory. */
const PACKAGE_PATH = '../../../packages/watch-core';

/**
 * Links packages/watch-core into the watch target, and gives the target the API address that it uses
 * until the phone sends one. Mods run in reverse order, so list this before @bacons/apple-targets.
 *
 * That plugin has no option for Swift packages or build settings, and does not export the mod through
 * which it edits the project, so its version is pinned. Delete this plugin once it has both options.
 */
module.exports = function configureWatchTarget(config) {
  return withXcodeProjectBeta(config, (projectConfig) => {
    const project = projectConfig.modResults;
    const target = project.rootObject.props.targets.find(({ props }) => props.name === TARGET_NAME);
    if (!target) throw new Error(`No target is named ${TARGET_NAME}; check the order of plugins in app.json`);

    target.setBuildSetting('API_URL', process.env.EXPO_PUBLIC_API_URL ?? '');
    linkPackage(project, target);
    return projectConfig;
  });
};

function linkPackage(project, target) {
  const reference = XCLocalSwiftPackageReference.create(project, { relativePath: PACKAGE_PATH });
  const product = XCSwiftPackageProductDependency.create(project, {
    package: reference,
    productName: PRODUCT_NAME,
  });
  (project.rootObject.props.packageReferences ??= []).push(reference);
  (target.props.packageProductDependencies ??= []).push(product);
  target.getFrameworksBuildPhase().props.files.push(PBXBuildFile.create(project, { productRef: product }));
}
