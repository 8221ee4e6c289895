import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import withBackupRules from '../../plugins/withBackupRules';
import { runMod } from './runMod';

const EXPECTED_RULES = {
  exclude: [
    { $: { domain: 'file', path: 'photos' } },
    { $: { domain: 'sharedpref', path: 'SecureStore.xml' } },
  ],
};

let platformProjectRoot;

beforeEach(async () => {
  platformProjectRoot = await mkdtemp(path.join(tmpdir(), 'backup-rules-'));
});

afterEach(() => rm(platformProjectRoot, { recursive: true }));

async function readReferencedRules(attribute) {
  const config = withBackupRules({});
  const application = { $: { 'android:name': '.MainApplication' } };
  const modResults = { manifest: { application: [application] } };
  await runMod(config, 'android', 'dangerous', { platformProjectRoot });
  await runMod(config, 'android', 'manifest', { modResults });
  const resourcePath = `${application.$[attribute].replace('@', 'app/src/main/res/')}.xml`;
  return XML.readXMLAsync({ path: path.join(platformProjectRoot, resourcePath) });
}

it('excludes only photos and secure storage on Android 11 and earlier', async () => {
  expect(await readReferencedRules('android:fullBackupContent')).toEqual({
    'full-backup-content': EXPECTED_RULES,
  });
});

it('excludes them from cloud backup and device transfer on Android 12 and later', async () => {
  expect(await readReferencedRules('android:dataExtractionRules')).toEqual({
    'data-extraction-rules': {
      'cloud-backup': [EXPECTED_RULES],
      'device-transfer': [EXPECTED_RULES],
    },
  });
});
