import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { commonStyles } from '../../styles/commonStyles';

/** Uses no navigation or keyboard context, because an error can precede those. */
export default function ErrorLayout({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={commonStyles.screenContent}>
        <EmptyState illustration="emptySearch" title={title} message={message}>
          <Button icon="refresh" label={t('common.tryAgain')} onPress={() => onRetry()} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
