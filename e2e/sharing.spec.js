import { expect, test } from '@playwright/test';
import { createEventChange, createNextVersion } from '../test/sharing/changeFactories';
import { startSharingServer } from '../test/support/startSharingServer';
import {
  DEFAULT_NOW,
  getControl,
  getText,
  openApp,
  openRoute,
  press,
  relaunchApp,
} from './support/app';
import { createRemoteDevice, readInvitationCode, setServerUrl } from './support/sharing';

const SENT_KEYS = [
  ...['displayName', 'code', 'changes'],
  ...['type', 'id', 'updatedAt', 'revisionId', 'deletedAt', 'fields'],
  ...['title', 'dueDate', 'time', 'note', 'childName', 'childColor'],
  ...['eventId', 'label', 'checked', 'order', 'checkedAt'],
];
const TRIP = { title: 'Field trip', dueDate: '2027-05-20', supplies: ['Hat', 'Lunch'] };

let server;
let memberPage;

test.beforeAll(async () => {
  server = await startSharingServer();
});
test.afterAll(() => server.stop());

test.beforeEach(async ({ page, browser }) => {
  memberPage = await (await browser.newContext()).newPage();
  await Promise.all([page, memberPage].map((device) => setServerUrl(device, server.baseUrl)));
});
test.afterEach(() => memberPage.context().close());

async function invite(page) {
  await press(page, 'Settings', 'tab');
  await press(page, /^Family sharing/);
  await press(page, 'Invite family');
  await getControl(page, 'Your name', 'textbox').fill('Misaki');
  await press(page, 'Create invitation');
  return readInvitationCode(page);
}

async function join(page, typedCode) {
  await openApp(page);
  await openRoute(page, '/sharing');
  await press(page, 'Join with a code');
  await getControl(page, 'Invitation code or link', 'textbox').fill(typedCode);
  await getControl(page, 'Your name', 'textbox').fill('Kenta');
  await press(page, 'Join');
}

async function shareTrip(ownerPage) {
  await openApp(ownerPage, { events: [TRIP] });
  await join(memberPage, await invite(ownerPage));
  await press(memberPage, 'Today', 'tab');
  await expect(getControl(memberPage, 'Hat', 'checkbox')).toBeVisible();
}

function listKeys(json) {
  const keys = [];
  JSON.parse(json, function collectKey(key, value) {
    if (key !== '' && !Array.isArray(this)) keys.push(key);
    return value;
  });
  return keys;
}

test('acceptance check 12: an edited supply appears on the other device, and no photo is sent', async ({
  page,
}) => {
  const bodies = [];
  for (const device of [page, memberPage]) {
    device.on('request', (request) => {
      if (request.url().startsWith(server.baseUrl)) bodies.push(request.postData());
    });
  }
  await openApp(page, { hasSampleFamily: true });
  const { event, newsletter } = await page.evaluate(() => {
    const { events, newsletters, supplies } = globalThis.mottaDev.store.getState();
    const scanned = Object.values(events).find(
      ({ id, newsletterId, dueDate }) => newsletterId && supplies[id] && dueDate >= '2027-05-19',
    );
    return { event: scanned, newsletter: newsletters[scanned.newsletterId] };
  });
  expect(newsletter.photoPath).toBeTruthy();

  const code = await invite(page);
  await join(memberPage, code.toLowerCase().replace('-', ' '));
  await expect(getText(page, 'Kenta')).toBeVisible();
  await openRoute(memberPage, `/events/${event.id}`);

  await openRoute(page, `/events/${event.id}/edit`);
  await getControl(page, 'Supply 1', 'textbox').fill('Yellow raincoat');
  await press(page, 'Save');
  await press(memberPage, 'Yellow raincoat', 'checkbox');
  const isChecked = await getControl(memberPage, 'Yellow raincoat', 'checkbox').isChecked();
  await openRoute(page, `/events/${event.id}`);
  await expect(getControl(page, 'Yellow raincoat', 'checkbox')).toBeChecked({ checked: isChecked });

  const sentBodies = bodies.filter(Boolean);
  const sentText = sentBodies.join('\n');
  expect(sentText).toContain('Yellow raincoat');
  expect([...new Set(sentBodies.flatMap(listKeys))].sort()).toEqual([...SENT_KEYS].sort());
  expect(sentText).not.toMatch(/data:|blob:|base64|\.jpe?g/);
  expect(sentText).not.toContain(newsletter.id);
  for (const line of newsletter.recognizedText.split('\n').slice(0, 3)) {
    expect(sentText).not.toContain(line);
  }
  const memberPhotos = await memberPage.evaluate(() =>
    globalThis.mottaDev.services.photoStore.listPhotos(),
  );
  expect(memberPhotos).toEqual([]);
});

test('a tick made offline is counted, and sent on reconnecting', async ({ page }) => {
  await shareTrip(page);
  await openRoute(page, '/today');
  await memberPage.context().setOffline(true);
  await press(memberPage, 'Hat', 'checkbox');
  await expect(getText(memberPage, 'Offline. 1 change will be sent later.').last()).toBeVisible();
  await memberPage.context().setOffline(false);
  await expect(getControl(page, 'Hat', 'checkbox')).toBeChecked();
});

test('stopping the share removes its events from the member’s device', async ({ page }) => {
  await shareTrip(page);
  await relaunchApp(page);
  await press(page, 'Stop sharing');
  await press(page, 'Stop');
  await expect(getText(memberPage, /^Family sharing has ended/).last()).toBeVisible();
  await expect(getText(memberPage, 'Nothing due today or tomorrow.')).toBeVisible();
});

test('an invitation link joins on a fresh install, and works once', async ({ page }) => {
  const owner = createRemoteDevice(server.baseUrl);
  const { code } = await owner.invite({ displayName: 'Misaki' });
  await owner.push([createNextVersion(createEventChange(), { dueDate: TRIP.dueDate })]);
  await page.clock.setSystemTime(DEFAULT_NOW);
  await page.goto(`/join/${code}`);
  await getControl(page, 'Your name', 'textbox').fill('Kenta');
  await press(page, 'Join');
  await expect(getControl(page, /^Thu, May 20.*events?/)).toBeVisible();

  await join(memberPage, code);
  await expect(getText(memberPage, /^This invitation has already been used/)).toBeVisible();
});

test('the dev panel joins the demo family', async ({ page }) => {
  await openApp(page);
  await press(page, 'Dev panel');
  await press(page, 'Join the demo family');
  await getControl(page, 'Your name', 'textbox').fill('Kenta');
  await press(page, 'Join');
  await press(page, 'Today', 'tab');
  await expect(getControl(page, 'Picnic mat', 'checkbox')).toBeChecked();
});
