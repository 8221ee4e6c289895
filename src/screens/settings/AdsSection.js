import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import RemoveAdsRow from '../../components/ads/RemoveAdsRow';
import RestorePurchaseRow from '../../components/ads/RestorePurchaseRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import Toggle from '../../components/Toggle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectSettings } from '../../state/slices/settingsSlice';
import { updateSettings } from '../../state/thunks/settingsThunks';

export default function AdsSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { adsRemoved, adConsent } = useSelector(selectSettings);
  const [setPersonalized] = useAsyncAction((isPersonalized) =>
    dispatch(updateSettings({ adConsent: isPersonalized ? 'personalized' : 'nonPersonalized' })),
  );

  return (
    <Section label={t('ads.section')}>
      <RowGroup>
        <RemoveAdsRow />
        <RestorePurchaseRow />
        {!adsRemoved && (
          <ListRow
            icon="bullhorn-variant-outline"
            title={t('ads.personalize.title')}
            subtitle={t('ads.personalize.subtitle')}
          >
            <Toggle
              label={t('ads.personalize.title')}
              value={adConsent === 'personalized'}
              onChange={setPersonalized}
            />
          </ListRow>
        )}
      </RowGroup>
    </Section>
  );
}
