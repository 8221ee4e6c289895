import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppDialog from '../../components/AppDialog';
import Notice from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectFailedDeletionCount } from '../../state/selectors/googleSelectors';
import { discardFailedDeletions, retryFailedDeletions } from '../../state/thunks/googleThunks';
import { spacing } from '../../styles/theme';

/** Stays until the failed deletions succeed or the user gives them up. */
export default function GoogleDeletionNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const count = useSelector(selectFailedDeletionCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [resolveDeletions] = useAsyncAction((thunk) => {
    setIsDialogOpen(false);
    return dispatch(thunk);
  });

  if (count === 0) return null;
  return (
    <View style={styles.container}>
      <Notice
        message={t('google.deletions.failed', { count })}
        actionLabel={t('google.deletions.review')}
        onAction={() => setIsDialogOpen(true)}
      />
      <AppDialog
        visible={isDialogOpen}
        icon="calendar-remove-outline"
        title={t('google.deletions.title')}
        message={t('google.deletions.message', { count })}
        cancelLabel={t('google.deletions.discard', { count })}
        confirmLabel={t('common.retry')}
        onDismiss={() => setIsDialogOpen(false)}
        onCancel={() => resolveDeletions(discardFailedDeletions())}
        onConfirm={() => resolveDeletions(retryFailedDeletions())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
});
