import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import DiscardDialog from '../../components/DiscardDialog';
import IconButton from '../../components/IconButton';
import Reveal from '../../components/Reveal';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTheme } from '../../hooks/useTheme';
import { selectChild } from '../../state/selectors/childSelectors';
import {
  selectAdditions,
  selectIncludedCandidates,
  selectReviewEntries,
} from '../../state/selectors/scanSelectors';
import { saveCandidates } from '../../state/thunks/scanThunks';
import CandidateCard from './CandidateCard';
import DuplicateCard from './DuplicateCard';
import RemovedCandidateRow from './RemovedCandidateRow';
import ReviewSummary from './ReviewSummary';
import SourcePhoto from './SourcePhoto';

const STAGGER_MS = 40;
const MAX_STAGGERED_INDEX = 6;
const ENTRY_COMPONENTS = {
  included: CandidateCard,
  update: DuplicateCard,
  duplicate: DuplicateCard,
  removed: RemovedCandidateRow,
};

export default function CandidateReview({ scan }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const entries = useSelector(selectReviewEntries);
  const includedCandidates = useSelector(selectIncludedCandidates);
  const additions = useSelector(selectAdditions);
  const child = useSelector((state) => selectChild(state, scan.childId));
  const childColors = useTheme().getChildColors(child?.color);
  const [selectedId, setSelectedId] = useState(null);

  const count = includedCandidates.length + additions.length;
  const selectedCandidate =
    includedCandidates.find(({ id }) => id === selectedId) ?? includedCandidates[0];
  const { allowLeave, dialogProps } = useLeaveGuard(count > 0);
  const [save, isSaving] = useAsyncAction(
    async () => {
      await dispatch(saveCandidates());
      allowLeave();
      router.dismissTo('/');
    },
    { isFinal: true },
  );

  return (
    <Screen>
      <StackHeader title={t('review.title')}>
        {scan.photo && (
          <IconButton
            icon="camera-retake-outline"
            label={t('scan.retake')}
            onPress={() => router.replace('/scan')}
          />
        )}
      </StackHeader>
      {scan.photo && <SourcePhoto scan={scan} sourceFrame={selectedCandidate?.sourceFrame} />}
      <ScreenScrollView>
        <ReviewSummary scan={scan} includedCandidates={includedCandidates} />
        {entries.map(({ candidate, status, addition }, index) => {
          const Entry = ENTRY_COMPONENTS[status];
          return (
            <Reveal
              key={candidate.id}
              entrance="rise"
              delay={Math.min(index, MAX_STAGGERED_INDEX) * STAGGER_MS}
            >
              <Entry
                candidate={candidate}
                addition={addition}
                childColors={childColors}
                isSelected={Boolean(scan.photo) && candidate === selectedCandidate}
                onSelect={scan.photo ? setSelectedId : null}
              />
            </Reveal>
          );
        })}
        <Button
          variant="tonal"
          icon="plus"
          label={t('calendar.addEvent')}
          onPress={() => router.navigate('/scan/candidate')}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={count > 0 ? t('review.save', { count }) : t('review.nothingToSave')}
          disabled={count === 0}
          isBusy={isSaving}
          onPress={save}
        />
      </ScreenFooter>
      <DiscardDialog
        {...dialogProps}
        title={t('review.discardTitle')}
        message={t('review.discardMessage', { count })}
        cancelLabel={t('review.keepReviewing')}
      />
    </Screen>
  );
}
