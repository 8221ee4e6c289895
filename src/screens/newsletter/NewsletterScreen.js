import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import AppDialog from '../../components/AppDialog';
import AppText from '../../components/AppText';
import ChildLabel from '../../components/ChildLabel';
import EventCard from '../../components/EventCard';
import IconButton from '../../components/IconButton';
import ListHeading from '../../components/ListHeading';
import RecognizedTextCard from '../../components/RecognizedTextCard';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { getNewsletterTitle } from '../../domain/newsletters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToday } from '../../hooks/useToday';
import { describeScanDate } from '../../i18n/describeNewsletter';
import { selectChild } from '../../state/selectors/childSelectors';
import {
  selectEventsOfNewsletter,
  selectNewsletter,
} from '../../state/selectors/newsletterSelectors';
import { snackbarShown } from '../../state/slices/snackbarSlice';
import { deleteNewsletter } from '../../state/thunks/newsletterThunks';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/theme';
import { goBack } from '../../utils/navigation';
import NewsletterNotFound from './NewsletterNotFound';
import NewsletterPhoto from './NewsletterPhoto';

function NewsletterDetail({ newsletter }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useToday();
  const child = useSelector((state) => selectChild(state, newsletter.childId));
  const events = useSelector((state) => selectEventsOfNewsletter(state, newsletter.id));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const title = getNewsletterTitle(newsletter);

  const [confirmDelete, isDeleting] = useAsyncAction(
    async () => {
      await dispatch(deleteNewsletter(newsletter.id));
      dispatch(snackbarShown({ message: t('common.deleted', { name: title }) }));
      setIsConfirmingDelete(false);
      goBack();
    },
    { isFinal: true, errorMessage: t('errors.deleteFailed') },
  );

  return (
    <Screen>
      <StackHeader title={t('newsletter.title')}>
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('newsletter.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </StackHeader>
      <ScreenScrollView reachesBottom>
        <View style={styles.summary}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <View style={commonStyles.wrappingRow}>
            <ChildLabel child={child} />
            <AppText variant="caption" color="textSecondary">
              {describeScanDate(t, newsletter, today)}
            </AppText>
          </View>
        </View>
        {newsletter.photoPath && <NewsletterPhoto newsletter={newsletter} />}
        {events.length > 0 && (
          <ListHeading title={t('newsletter.eventCount', { count: events.length })} />
        )}
        {events.map((event) => (
          <EventCard key={event.id} showsMonth event={event} />
        ))}
        <RecognizedTextCard text={newsletter.recognizedText} isPasted={!newsletter.photoPath} />
      </ScreenScrollView>
      <AppDialog
        isDestructive
        visible={isConfirmingDelete}
        icon="trash-can-outline"
        title={t('editor.deleteTitle', { title })}
        message={t('newsletter.deleteMessage')}
        confirmLabel={t('common.delete')}
        isBusy={isDeleting}
        onCancel={() => setIsConfirmingDelete(false)}
        onConfirm={confirmDelete}
      />
    </Screen>
  );
}

export default function NewsletterScreen() {
  const { id } = useLocalSearchParams();
  const store = useStore();
  // Read once, so that the screen stays intact while it closes after a deletion.
  const [newsletter] = useState(() => selectNewsletter(store.getState(), id));
  return newsletter ? <NewsletterDetail newsletter={newsletter} /> : <NewsletterNotFound />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
