import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import RecognizedTextCard from '../../components/RecognizedTextCard';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { fitsInNote } from '../../domain/newsletters';

export default function NoDatesFound({ scan: { photo, recognizedText } }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('review.title')} />
      <ScreenScrollView>
        <View>
          <EmptyState
            illustration="emptySearch"
            title={t('review.noDates.title')}
            message={t('review.noDates.message')}
          />
        </View>
        {!fitsInNote(recognizedText) && (
          <Notice
            icon="information-outline"
            message={t('review.noDates.noteShortened', { noteLength: MAX_NOTE_LENGTH })}
          />
        )}
        <RecognizedTextCard text={recognizedText} isPasted={!photo} />
      </ScreenScrollView>
      <ScreenFooter isTransparent>
        <Button
          icon="pencil-outline"
          label={t('review.noDates.enterManually')}
          onPress={() => router.navigate('/scan/candidate')}
        />
        {photo && (
          <Button
            variant="outlined"
            icon="camera-outline"
            label={t('scan.retake')}
            onPress={() => router.replace('/scan')}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
