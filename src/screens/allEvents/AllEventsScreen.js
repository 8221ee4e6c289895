import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/theme';
import EventList from './EventList';
import NewsletterList from './NewsletterList';
import SearchField from './SearchField';
import SegmentedControl from './SegmentedControl';

export default function AllEventsScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const [segment, setSegment] = useState('events');
  const [showsPast, setShowsPast] = useState(parameters.period === 'past');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const showsEvents = segment === 'events';

  return (
    <Screen>
      <StackHeader title={t('allEvents.title')} />
      <View style={styles.controls}>
        <SegmentedControl
          options={[
            { value: 'events', label: t('allEvents.events') },
            { value: 'newsletters', label: t('allEvents.newsletters') },
          ]}
          selectedValue={segment}
          onSelect={setSegment}
        />
        <SearchField
          placeholder={showsEvents ? t('allEvents.searchEvents') : t('allEvents.searchNewsletters')}
          value={query}
          onChangeText={setQuery}
        />
        {showsEvents && (
          <View role="radiogroup" style={commonStyles.row}>
            <Chip
              label={t('allEvents.upcoming')}
              isSelected={!showsPast}
              onPress={() => setShowsPast(false)}
            />
            <Chip
              label={t('allEvents.past')}
              isSelected={showsPast}
              onPress={() => setShowsPast(true)}
            />
          </View>
        )}
      </View>
      {showsEvents ? (
        <EventList
          key={showsPast}
          query={deferredQuery}
          showsPast={showsPast}
          onSelectSegment={setSegment}
        />
      ) : (
        <NewsletterList query={deferredQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
