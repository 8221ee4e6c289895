import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ChildPicker from '../../components/ChildPicker';
import ListHeading from '../../components/ListHeading';
import Notice from '../../components/Notice';
import RemoteChildButtons from '../../components/RemoteChildButtons';
import Section from '../../components/Section';
import ShareToggleRow from '../../components/ShareToggleRow';
import { MAX_CANDIDATE_COUNT } from '../../constants/limits';
import { isLowConfidence } from '../../domain/candidates';
import { selectChildren } from '../../state/selectors/childSelectors';
import { scanChildSelected, scanSharingToggled } from '../../state/slices/scanSlice';

/** What applies to the whole scan: its child, its sharing and its counts. */
export default function ReviewSummary({ scan, includedCandidates }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const children = useSelector(selectChildren);
  const flaggedCount = includedCandidates.filter(isLowConfidence).length;

  return (
    <>
      <Section label={t('review.childLabel')}>
        <ChildPicker
          options={children}
          selectedId={scan.childId}
          onSelect={(childId) => dispatch(scanChildSelected(childId))}
        >
          <RemoteChildButtons isSmall />
          <Button
            isSmall
            variant={children.length === 0 ? 'tonal' : 'text'}
            icon="plus"
            label={t('children.add')}
            onPress={() => router.navigate('/child/new')}
          />
        </ChildPicker>
      </Section>
      <ShareToggleRow
        value={scan.isShared}
        onChange={(isShared) => dispatch(scanSharingToggled(isShared))}
      />
      <ListHeading title={t('review.foundCount', { count: scan.candidates.length })}>
        {flaggedCount > 0 && (
          <View style={styles.badge}>
            <Badge
              icon="alert-circle"
              color="warning"
              background="warningTint"
              label={t('review.flaggedCount', { flaggedCount })}
            />
          </View>
        )}
      </ListHeading>
      {scan.omittedCount > 0 && (
        <Notice
          message={t('review.omitted', { count: scan.omittedCount, limit: MAX_CANDIDATE_COUNT })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', marginLeft: 'auto' },
});
