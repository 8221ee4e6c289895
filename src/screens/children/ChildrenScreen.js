import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RemoteChildButtons from '../../components/RemoteChildButtons';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import TabHeader from '../../components/TabHeader';
import { selectChildren } from '../../state/selectors/childSelectors';
import ChildCard from './ChildCard';

export default function ChildrenScreen() {
  const { t } = useTranslation();
  const children = useSelector(selectChildren);
  const addButtonProps = {
    icon: 'plus',
    label: t('children.add'),
    onPress: () => router.navigate('/child/new'),
  };

  return (
    <Screen>
      <TabHeader title={t('tabs.children')} />
      <ScreenScrollView>
        {children.length === 0 ? (
          <EmptyState
            illustration="onboardingChild"
            title={t('children.emptyTitle')}
            message={t('children.emptyMessage')}
          >
            <Button {...addButtonProps} />
            <RemoteChildButtons />
          </EmptyState>
        ) : (
          <>
            {children.map((child) => (
              <ChildCard key={child.id} child={child} />
            ))}
            <RemoteChildButtons />
            <Button variant="outlined" {...addButtonProps} />
            <AppText isCentered variant="caption" color="textSecondary">
              {t('children.colorHint')}
            </AppText>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
