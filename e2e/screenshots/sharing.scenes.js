import { MAX_DISPLAY_NAME_LENGTH } from '../../src/constants/limits';
import { startSharingServer } from '../../test/support/startSharingServer';
import { getControl, getText, openApp, openRoute, press } from '../support/app';
import { createRemoteDevice, readInvitationCode, setServerUrl } from '../support/sharing';
import { scene } from './scene';

const NAMES = { ja: ['みさき', 'けんた', 'ばあば'], en: ['Misaki', 'Kenta', 'Grandma '] };

let server;

scene.beforeAll(async () => {
  server = await startSharingServer();
});
scene.afterAll(() => server.stop());
scene.beforeEach(({ page }) => setServerUrl(page, server.baseUrl));

const fillName = (page, t, name) =>
  getControl(page, t('sharing.displayName'), 'textbox').fill(name);

function setICloudMode(page, mode) {
  return page.evaluate(
    (nextMode) => globalThis.mottaDev.services.sharingProviders.icloud.setMode(nextMode),
    mode,
  );
}

async function closeSheet(page, t) {
  // The backdrop ignores taps until the sheet has opened.
  await page.waitForTimeout(700);
  await getControl(page, t('common.close')).click({ position: { x: 10, y: 10 } });
}

function openNextEvent(page) {
  return page.evaluate(() => {
    const { store, router } = globalThis.mottaDev;
    const events = Object.values(store.getState().events);
    router.navigate(`/events/${events.find(({ dueDate }) => dueDate === '2027-05-20').id}`);
  });
}

scene('inviting through the server', async ({ page, t, language, capture }) => {
  const [ownerName, memberName, longName] = NAMES[language];
  await openApp(page, { hasSampleFamily: true });
  await openRoute(page, '/sharing');
  await capture('sharing-off');
  await press(page, t('sharing.invite'));
  await fillName(page, t, ownerName);
  await capture('sharing-start');
  await press(page, t('sharing.createInvitation'));
  const code = await readInvitationCode(page);
  await capture('sharing-invitation');

  await createRemoteDevice(server.baseUrl).acceptInvite({ code }, { displayName: memberName });
  await getText(page, t('invitation.title')).waitFor({ state: 'hidden' });
  await press(page, t('sharing.invite'));
  await createRemoteDevice(server.baseUrl).acceptInvite(
    { code: await readInvitationCode(page) },
    { displayName: ''.padEnd(MAX_DISPLAY_NAME_LENGTH, longName) },
  );
  await getText(page, t('members.count', { count: 3 })).waitFor();
  await capture('sharing-members');
  await press(page, t('members.removeLabel', { name: memberName }));
  await capture('sharing-remove-member');
  await press(page, t('common.cancel'));
  await press(page, t('sharing.changeName'));
  await capture('sharing-name');
  await openNextEvent(page);
  await press(page, t('shareEvent.action'));
  await capture('share-event');
  await closeSheet(page, t);
  await page.context().setOffline(true);
  await page.getByRole('checkbox').first().click();
  await capture('detail-offline');
});

scene('sync problems', async ({ page, t, language, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await openRoute(page, '/sharing/start');
  await fillName(page, t, NAMES[language][0]);
  await press(page, t('sharing.providers.icloud.label'), 'radio');
  await setICloudMode(page, 'noAccount');
  await press(page, t('sharing.createInvitation'));
  await capture('sharing-start-no-account');
  await setICloudMode(page, 'slow');
  await press(page, t('sharing.createInvitation'));
  await getText(page, t('sync.titles.syncing')).waitFor();
  await capture('sharing-syncing');
  await setICloudMode(page, 'noAccount');
  await getText(page, t('sync.hints.noAccount')).waitFor();
  await capture('sharing-no-account');
  await press(page, t('stopSharing.owner.button'));
  await capture('sharing-stop');
  await press(page.getByRole('dialog'), t('stopSharing.owner.action'));
  await capture('sharing-stop-unreachable');
  await press(page, t('common.cancel'));
  await press(page, t('common.back'));
  await capture('calendar-no-account');
});

scene('sync failures on the server', async ({ page, t, language, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await openRoute(page, '/sharing');
  const answerChanges = (respond) =>
    page.route('**/v1/changes*', (route) =>
      route.fulfill({
        headers: { 'Access-Control-Allow-Origin': '*' },
        ...respond(route.request()),
      }),
    );

  await answerChanges(() => ({ status: 500 }));
  await page.evaluate(
    (displayName) =>
      globalThis.mottaDev.startSharing({
        providerName: 'server',
        displayName,
        includesUpcoming: true,
      }),
    NAMES[language][0],
  );
  await closeSheet(page, t);
  await getText(page, t('sync.titles.failed')).waitFor();
  await capture('sharing-failed');

  await answerChanges((request) => {
    const refused = request
      .postDataJSON()
      ?.changes.map(({ type, id }) => ({ type, id, reason: 'recordLimit' }));
    return { json: refused ? { refused } : { changes: [], cursor: '0', hasMore: false } };
  });
  await page.evaluate(() => globalThis.mottaDev.syncNow());
  await capture('sharing-refused');

  await answerChanges(() => ({ status: 401, json: { code: 'unknownToken' } }));
  await getText(page, t('sync.titles.disconnected')).waitFor();
  await capture('sharing-disconnected');
});

scene("the family's children", async ({ page, t, language, capture }) => {
  const sharedChildName = { ja: 'そら', en: 'Sora' }[language];
  const event = {
    title: 'PTA',
    dueDate: '2027-05-20',
    isReceived: true,
    sharedChildName,
    sharedChildColor: '#27924A',
  };
  await openApp(page, { events: [event] });
  await press(page, t('tabs.children'), 'tab');
  await capture('children-from-family');
  await press(page, t('children.addRemote', { name: sharedChildName }));
  await getControl(page, new RegExp(`^${sharedChildName},`)).waitFor();
});

scene('joining', async ({ page, t, language, capture }) => {
  const [ownerName, memberName] = NAMES[language];
  const owner = createRemoteDevice(server.baseUrl);
  const { code } = await owner.invite({ displayName: ownerName });
  await openApp(page, { hasSampleFamily: true });
  await openNextEvent(page);
  await press(page, t('shareEvent.action'));
  await capture('share-event-off');
  await closeSheet(page, t);
  await openRoute(page, '/join');
  const codeField = getControl(page, t('join.code'), 'textbox');
  await codeField.fill('K7M4-9QX0');
  await press(page, t('join.action'));
  await capture('join-mistyped');
  await codeField.fill('K7M4-9QXP');
  await fillName(page, t, memberName);
  await press(page, t('join.action'));
  await capture('join-not-found');
  await codeField.fill(code);
  await press(page, t('join.action'));
  await getText(page, t('join.joined')).waitFor();
  await openRoute(page, `/join/${code}`);
  await capture('join-already-sharing');
  await press(page, t('join.openSharing'));
  await getText(page, ownerName).waitFor();
  await capture('sharing-member');
  await owner.stop();
  await getText(page, t('sync.ended.member')).waitFor();
  await capture('sharing-ended');
});
