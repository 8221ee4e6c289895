import { execFileSync } from 'node:child_process';
import withICloudSharing from '../../plugins/withICloudSharing';
import { runMod } from './runMod';

const containerIdentifier = 'iCloud.com.example.app';

function runIosMod(modName, modResults) {
  const config = withICloudSharing({ _internal: { projectRoot: '.' } }, { containerIdentifier });
  return runMod(config, 'ios', modName, { modResults });
}

async function modifyAppDelegate(contents) {
  return (await runIosMod('appDelegate', { contents })).contents;
}

// The installed template, so that an Expo upgrade that changes the anchors fails here.
function readTemplateAppDelegate() {
  const archivePath = require.resolve('expo/template.tgz');
  const entryPath = 'package/ios/HelloWorld/AppDelegate.swift';
  return execFileSync('tar', ['-xzOf', archivePath, entryPath], { encoding: 'utf8' });
}

it('adds the CloudKit entitlements to the existing ones', async () => {
  expect(await runIosMod('entitlements', { 'aps-environment': 'development' })).toEqual({
    'aps-environment': 'development',
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.icloud-container-identifiers': [containerIdentifier],
  });
});

it('declares sharing support and the container in Info.plist', async () => {
  expect(await runIosMod('infoPlist', {})).toEqual({
    CKSharingSupported: true,
    ICloudSharingContainerIdentifier: containerIdentifier,
  });
});

it('adds the imports and the invitation callback to the AppDelegate class', async () => {
  const contents = await modifyAppDelegate(readTemplateAppDelegate());
  expect(contents).toMatch(/import CloudKit\ninternal import ICloudSharing\n.*@main/s);
  expect(contents).toMatch(/class AppDelegate.*InvitationStore\.shared\.add.*var window/s);
});

it('leaves an already modified AppDelegate unchanged', async () => {
  const contents = await modifyAppDelegate(readTemplateAppDelegate());
  expect(await modifyAppDelegate(contents)).toBe(contents);
});

it('fails when the AppDelegate class is missing', async () => {
  await expect(modifyAppDelegate('import React\n')).rejects.toThrow('class AppDelegate');
});

it.each([undefined, 'com.example.app'])('rejects containerIdentifier=%s', (value) => {
  expect(() => withICloudSharing({}, { containerIdentifier: value })).toThrow(`got ${value}`);
});
