import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import PrivacyNote from '../../components/PrivacyNote';
import RadioOption from '../../components/RadioOption';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenScrollView from '../../components/ScreenScrollView';
import Section from '../../components/Section';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import { useServices } from '../../hooks/useServices';
import { startSharing } from '../../state/thunks/sharingThunks';
import { spacing } from '../../styles/theme';
import IncludeUpcomingRow from './IncludeUpcomingRow';
import SharingErrorNotice from './SharingErrorNotice';
import { useDisplayNameField } from './useDisplayNameField';
import { useSharingRequest } from './useSharingRequest';

export default function StartSharingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { eventId } = useLocalSearchParams();
  const { sharingProviders } = useServices();
  const providerNames = ['server', 'icloud'].filter((name) => sharingProviders[name]);
  const [providerName, setProviderName] = useState(providerNames[0]);
  // Someone who came to share one event has not asked to share the others.
  const [includesUpcoming, setIncludesUpcoming] = useState(!eventId);
  const { displayName, validate, fieldProps } = useDisplayNameField();

  const { send, isSending, errorCode, clearError } = useSharingRequest(async () => {
    if (!validate()) return;
    Keyboard.dismiss();
    await dispatch(startSharing({ providerName, displayName, includesUpcoming, eventId }));
    router.dismissTo('/sharing');
  });

  function selectProvider(name) {
    setProviderName(name);
    clearError();
  }

  return (
    <Screen>
      <StackHeader title={t('sharing.invite')} />
      <ScreenScrollView>
        <TextField {...fieldProps} />
        {providerNames.length > 1 && (
          <Section label={t('sharing.providerQuestion')}>
            <Card role="radiogroup" style={styles.providers}>
              {providerNames.map((name) => (
                <RadioOption
                  key={name}
                  label={t(`sharing.providers.${name}.label`)}
                  description={t(`sharing.providers.${name}.description`)}
                  isSelected={name === providerName}
                  onSelect={() => selectProvider(name)}
                />
              ))}
            </Card>
          </Section>
        )}
        <IncludeUpcomingRow value={includesUpcoming} onChange={setIncludesUpcoming} />
        <PrivacyNote message={t('sharing.noPhotos')} />
      </ScreenScrollView>
      <ScreenFooter>
        <SharingErrorNotice errorCode={errorCode} providerName={providerName} />
        <Button label={t('sharing.createInvitation')} isBusy={isSending} onPress={send} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  providers: { gap: spacing.sm, padding: spacing.md },
});
