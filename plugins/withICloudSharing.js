const {
  CodeGenerator,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

// The access level must match the import in the generated ExpoModulesProvider.swift.
const IMPORTS = `import CloudKit
internal import ICloudSharing`;

// ExpoAppDelegate does not forward this callback to modules.
const INVITATION_CALLBACK = `  @objc(application:userDidAcceptCloudKitShareWithMetadata:)
  func application(
    _ application: UIApplication,
    userDidAcceptCloudKitShareWith cloudKitShareMetadata: CKShare.Metadata
  ) {
    InvitationStore.shared.add(cloudKitShareMetadata)
  }
`;

function insertAfterLine(src, anchor, tag, newSrc) {
  return CodeGenerator.mergeContents({ src, anchor, tag, newSrc, offset: 1, comment: '//' })
    .contents;
}

function withInvitationCallback(config) {
  return withAppDelegate(config, (modConfig) => {
    const file = modConfig.modResults;
    file.contents = insertAfterLine(file.contents, /^import React$/, 'icloud-imports', IMPORTS);
    file.contents = insertAfterLine(
      file.contents,
      /class AppDelegate: ExpoAppDelegate \{/,
      'icloud-invitation-callback',
      INVITATION_CALLBACK,
    );
    return modConfig;
  });
}

function withCloudKitEntitlements(config, containerIdentifier) {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.icloud-services'] = ['CloudKit'];
    modConfig.modResults['com.apple.developer.icloud-container-identifiers'] = [
      containerIdentifier,
    ];
    return modConfig;
  });
}

function withSharingInfoPlist(config, containerIdentifier) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.CKSharingSupported = true;
    modConfig.modResults.ICloudSharingContainerIdentifier = containerIdentifier;
    return modConfig;
  });
}

/** Configures the iOS project for modules/icloud-sharing. */
module.exports = function withICloudSharing(config, { containerIdentifier } = {}) {
  if (!containerIdentifier?.startsWith('iCloud.')) {
    throw new Error(`containerIdentifier must start with "iCloud.", got ${containerIdentifier}`);
  }
  return withPlugins(config, [
    [withCloudKitEntitlements, containerIdentifier],
    [withSharingInfoPlist, containerIdentifier],
    withInvitationCallback,
  ]);
};
