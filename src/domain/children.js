import { CHILD_COLORS } from '../constants/colors';
import { MAX_CHILD_NAME_LENGTH } from '../constants/limits';
import { countCharacters, foldText, toSingleLine } from '../utils/text';

/** The id of a family member's child who is not registered on this phone. */
export const REMOTE_CHILD_ID = 'remote';

function findChildByName(children, name) {
  const foldedName = foldText(name);
  return children.find((child) => foldText(child.name) === foldedName);
}

/**
 * Returns the `{ id, name, color }` that an event is shown with, or null. A received event uses
 * the local child of the same name, or else the name and color that came with it.
 */
export function getEventChild(event, children) {
  if (event.childId) return children.find((child) => child.id === event.childId);
  if (!event.sharedChildName) return null;
  return (
    findChildByName(children, event.sharedChildName) ?? {
      id: REMOTE_CHILD_ID,
      name: event.sharedChildName,
      color: event.sharedChildColor,
    }
  );
}

/** Returns the event fields that assign it to a local child, or to none. */
export function getChildAssignment(childId) {
  return { childId, sharedChildName: null, sharedChildColor: null };
}

/** Returns the color for a new child: an available one, if possible unlike the family's children. */
export function getDefaultColor(children, remoteChildren) {
  const availableColors = getAvailableColors(children);
  const isDistinct = (color) => remoteChildren.every((child) => child.color !== color);
  return availableColors.find(isDistinct) ?? availableColors[0];
}

/** Colors are unique until all of them are in use. */
export function getAvailableColors(otherChildren) {
  const unusedColors = CHILD_COLORS.filter((color) =>
    otherChildren.every((child) => child.color !== color),
  );
  return unusedColors.length > 0 ? unusedColors : CHILD_COLORS;
}

/** Returns an error code, or null. Names are unique because sharing matches children by name. */
export function validateChildName(name, otherChildren) {
  const length = countCharacters(toSingleLine(name));
  if (length === 0) return 'nameRequired';
  if (length > MAX_CHILD_NAME_LENGTH) return 'nameTooLong';
  if (findChildByName(otherChildren, name)) return 'nameInUse';
  return null;
}
