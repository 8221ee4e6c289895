import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getDefaultColor, validateChildName } from '../../domain/children';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { selectChildren } from '../../state/selectors/childSelectors';
import { selectRemoteChildren } from '../../state/selectors/eventSelectors';
import { saveChild } from '../../state/thunks/childThunks';

/** The state of ChildFields, for editing `child` or, without one, for adding a child. */
export function useChildForm({ child, onSaved }) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const allChildren = useSelector(selectChildren);
  const remoteChildren = useSelector(selectRemoteChildren);
  const [initial] = useState(
    () =>
      child ?? { id: createId(), name: '', color: getDefaultColor(allChildren, remoteChildren) },
  );
  const [name, setName] = useState(initial.name);
  const [color, setColor] = useState(initial.color);
  const [showsError, setShowsError] = useState(false);
  const nameFieldRef = useRef(null);

  const otherChildren = allChildren.filter(({ id }) => id !== initial.id);
  const errorCode = validateChildName(name, otherChildren);
  const [save, isSaving] = useAsyncAction(
    async () => {
      await dispatch(saveChild({ id: initial.id, name, color }));
      await onSaved();
    },
    { isFinal: true },
  );

  function submit() {
    if (!errorCode) return save();
    setShowsError(true);
    return nameFieldRef.current.focusInvalid();
  }

  return {
    name,
    color,
    otherChildren,
    nameFieldRef,
    isSaving,
    errorCode: showsError ? errorCode : null,
    hasChanges: name !== initial.name || color !== initial.color,
    setName,
    setColor,
    submit,
  };
}
