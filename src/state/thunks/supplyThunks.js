import { nanoid } from '@reduxjs/toolkit';
import { reviseSupplyCheck } from '../../domain/records';
import { getPackingProgress } from '../../domain/supplies';
import { i18n } from '../../i18n';
import { playHaptic } from '../../utils/haptics';
import { selectStoredSupplies, selectSupplies } from '../selectors/supplySelectors';
import { checkRequested, checkSettled } from '../slices/pendingChecksSlice';
import { commitChanges } from './commitChanges';
import { reportError } from './reportError';

function commitChecks(eventId, isTarget, checked) {
  return commitChanges((state) => ({
    supplies: selectStoredSupplies(state, eventId)
      .filter((supply) => isTarget(supply) && supply.checked !== checked)
      .map((supply) => reviseSupplyCheck(supply, checked)),
  }));
}

/** Shows the tick at once, and withdraws it with a message if the write fails. */
export const toggleSupply = (eventId, supplyId) => async (dispatch, getState) => {
  const isTarget = (supply) => supply.id === supplyId;
  const checked = !selectSupplies(getState(), eventId).find(isTarget)?.checked;
  const check = { eventId, supplyId, checked, requestId: nanoid() };
  dispatch(checkRequested(check));
  const { isAllPacked } = getPackingProgress(selectSupplies(getState(), eventId));
  playHaptic(isAllPacked ? 'success' : 'light');
  try {
    await dispatch(commitChecks(eventId, isTarget, checked));
  } catch (error) {
    dispatch(reportError(error, i18n.t('errors.checkFailed')));
  } finally {
    dispatch(checkSettled(check));
  }
};

export const uncheckAllSupplies = (eventId) => commitChecks(eventId, () => true, false);
