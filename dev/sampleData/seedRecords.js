import { getAvailableColors } from '../../src/domain/children';
import { createEventRecord, createSupplyRecord } from '../../src/domain/records';
import { selectChildren } from '../../src/state/selectors/childSelectors';
import { commitChanges } from '../../src/state/thunks/commitChanges';

/**
 * Saves children and events from a short description, and resolves with the change set.
 *
 * @param {{ children?: string[], events?: object[] }} family An event has Event fields, plus
 *   `child` (a name), `supplies` (labels) and `checkedCount` (how many of them are ticked).
 */
export const seedRecords =
  ({ children: names = [], events = [] }) =>
  (dispatch, _, { createId }) =>
    dispatch(
      commitChanges((state) => {
        const children = [...selectChildren(state)];
        for (const name of names.filter((newName) =>
          children.every((child) => child.name !== newName),
        )) {
          const createdAt = new Date(children.length).toISOString();
          children.push({
            id: createId(),
            name,
            color: getAvailableColors(children)[0],
            createdAt,
          });
        }

        const records = events.map(({ child, supplies = [], checkedCount = 0, ...fields }) => {
          const childId = children.find(({ name }) => name === child)?.id ?? null;
          const event = createEventRecord({ id: createId(), childId, ...fields });
          const createSupply = (label, order) =>
            createSupplyRecord({
              id: createId(),
              eventId: event.id,
              label,
              order,
              checked: order < checkedCount,
            });
          return { event, supplies: supplies.map(createSupply) };
        });
        return {
          children,
          events: records.map((record) => record.event),
          supplies: records.flatMap((record) => record.supplies),
        };
      }),
    );
