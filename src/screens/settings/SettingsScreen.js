import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import Section from '../../components/Section';
import TabHeader from '../../components/TabHeader';
import AdsSection from './AdsSection';
import DeleteAllDataDialog from './DeleteAllDataDialog';
import FamilySharingRow from './FamilySharingRow';
import GoogleAccountRow from './GoogleAccountRow';
import LanguageRow from './LanguageRow';
import RemindersSection from './RemindersSection';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <Screen>
      <TabHeader title={t('tabs.settings')} />
      <ScreenScrollView>
        <Section label={t('settings.connections')}>
          <RowGroup>
            <FamilySharingRow />
            <GoogleAccountRow />
          </RowGroup>
        </Section>
        <RemindersSection />
        <AdsSection />
        <Section label={t('settings.app')}>
          <RowGroup>
            <LanguageRow />
            <ListRow
              icon="shield-lock-outline"
              title={t('privacy.title')}
              onPress={() => router.navigate('/privacy')}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t('settings.deleteAllData')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </RowGroup>
        <AppText isCentered variant="caption" color="textSecondary">
          {`${t('common.appName')} ${Constants.expoConfig.version}`}
        </AppText>
      </ScreenScrollView>
      {isConfirmingDelete && <DeleteAllDataDialog onCancel={() => setIsConfirmingDelete(false)} />}
    </Screen>
  );
}
