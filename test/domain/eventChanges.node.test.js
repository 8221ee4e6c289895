import { buildEventEdit } from '../../src/domain/eventChanges';
import { createDraftFromEvent } from '../../src/domain/eventDraft';
import { createEventRecord, createSupplyRecord } from '../../src/domain/records';

const EVENT = createEventRecord({ id: 'event', title: 'Field trip', dueDate: '2027-05-20' });
const HAT = createSupplyRecord({
  id: 'hat',
  eventId: 'event',
  label: 'Hat',
  order: 0,
  checked: true,
});
const INITIAL_DRAFT = createDraftFromEvent(EVENT, [HAT], null);

const buildEdit = (editedFields, stored) =>
  buildEventEdit({
    event: EVENT,
    supplies: [HAT],
    initialDraft: INITIAL_DRAFT,
    draft: { ...INITIAL_DRAFT, ...editedFields },
    shareId: null,
    ...stored,
  });

test('an unchanged draft changes nothing', () => {
  expect(buildEdit({})).toEqual({ events: [], supplies: [], deletedSupplies: [] });
});

test('a field that a family member changed meanwhile is kept', () => {
  const { events } = buildEdit({ title: 'Zoo trip' }, { event: { ...EVENT, time: '08:15' } });
  expect(events).toMatchObject([{ title: 'Zoo trip', time: '08:15' }]);
});

test('a supply that a family member added meanwhile is kept', () => {
  const towel = createSupplyRecord({ id: 'towel', eventId: 'event', label: 'Towel', order: 1 });
  expect(buildEdit({ supplies: [] }, { supplies: [HAT, towel] }).deletedSupplies).toEqual([HAT]);
});

test('a supply that a family member deleted meanwhile stays deleted', () => {
  expect(buildEdit({ title: 'Zoo trip' }, { supplies: [] }).supplies).toEqual([]);
});

test('a renamed supply keeps its tick', () => {
  expect(buildEdit({ supplies: [{ id: 'hat', label: 'Sun hat' }] }).supplies).toMatchObject([
    { id: 'hat', label: 'Sun hat', checked: true },
  ]);
});

test('a supply that is removed and typed again keeps its tick', () => {
  expect(buildEdit({ supplies: [{ id: 'new', label: 'hat' }] }).supplies).toMatchObject([
    { id: 'new', checked: true },
  ]);
});

test('an edit is stamped later than a version from a clock that is ahead', () => {
  const event = { ...EVENT, updatedAt: '2099-01-01T00:00:00.000Z' };
  expect(buildEdit({ title: 'Zoo trip' }, { event }).events[0].updatedAt).toBe(
    '2099-01-01T00:00:00.001Z',
  );
});
