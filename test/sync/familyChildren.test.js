import { createFakeSharingBackend } from '../../dev/fakes/fakeSharingService';
import { selectChildren } from '../../src/state/selectors/childSelectors';
import { selectRemoteChildren } from '../../src/state/selectors/eventSelectors';
import { addRemoteChild, saveChild } from '../../src/state/thunks/childThunks';
import { TRIP, createPhone, syncInOrder } from './phones';

async function createFamily(memberChildren) {
  const backend = createFakeSharingBackend();
  const owner = await createPhone(backend.createDevice(), { children: ['Haruto'], events: [TRIP] });
  const member = await createPhone(backend.createDevice(), { children: memberChildren });
  await owner.startSharing();
  await member.join(owner.provider);
  return { owner, member };
}

function renameChild(phone, name) {
  return phone.dispatch(saveChild({ ...selectChildren(phone.getState())[0], name }));
}

test("a member's rename leaves the owner's events with the owner's child", async () => {
  const { owner, member } = await createFamily(['Haruto']);
  await renameChild(member, 'Haru');
  await member.edit({ note: 'Bus at 8' });
  await syncInOrder(member, owner);
  expect(owner.getChild()).toBe(selectChildren(owner.getState())[0]);
});

test("registering the family's child gives it the received events and their color", async () => {
  const { owner, member } = await createFamily([]);
  await member.dispatch(addRemoteChild(selectRemoteChildren(member.getState())[0]));
  expect(member.getChild()).toMatchObject({
    id: selectChildren(member.getState())[0].id,
    color: owner.getChild().color,
  });
});
