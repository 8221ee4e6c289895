import { i18n } from '../../i18n';
import { logError } from '../../utils/logError';
import { snackbarShown } from '../slices/snackbarSlice';

// SQLite, POSIX and Cocoa wordings; the native modules pass on no common error code.
const DISK_FULL_MESSAGE =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

/** Tells the user that an action failed. `message` is replaced when the cause is a full disk. */
export const reportError = (error, message) => (dispatch) => {
  logError('User action', error);
  const isDiskFull = DISK_FULL_MESSAGE.test(error?.message);
  dispatch(
    snackbarShown({
      type: 'error',
      message: isDiskFull ? i18n.t('errors.diskFull') : (message ?? i18n.t('errors.saveFailed')),
    }),
  );
};
