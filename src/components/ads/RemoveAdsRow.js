import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectAreAdsRemoved } from '../../state/selectors/adSelectors';
import { selectIsOnline } from '../../state/slices/appSlice';
import { selectPurchase } from '../../state/slices/purchaseSlice';
import { buyRemoveAds, loadPrice } from '../../state/thunks/purchaseThunks';
import Button from '../Button';
import Icon from '../Icon';
import ListRow from '../ListRow';

export default function RemoveAdsRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const areAdsRemoved = useSelector(selectAreAdsRemoved);
  const isOnline = useSelector(selectIsOnline);
  const { price, activeRequest, isPaymentPending } = useSelector(selectPurchase);

  useEffect(() => {
    if (isOnline && !areAdsRemoved) dispatch(loadPrice());
  }, [areAdsRemoved, dispatch, isOnline]);

  if (areAdsRemoved) {
    return (
      <ListRow icon="eye-off-outline" title={t('purchase.owned')} subtitle={t('purchase.thanks')}>
        <Icon name="check-circle" size={25} color="success" />
      </ListRow>
    );
  }
  return (
    <ListRow
      icon="eye-off-outline"
      title={t('purchase.removeAds')}
      subtitle={isPaymentPending ? t('purchase.paymentPending') : t('purchase.oneTime')}
      subtitleColor={isPaymentPending ? 'warning' : undefined}
    >
      <Button
        isSmall
        variant="solid"
        // The store's own sheet shows the price before any payment.
        label={price ?? t('purchase.buy')}
        aria-label={price ? t('purchase.removeAdsFor', { price }) : t('purchase.removeAds')}
        isBusy={activeRequest === 'purchase'}
        disabled={activeRequest === 'restore'}
        onPress={() => dispatch(buyRemoveAds())}
      />
    </ListRow>
  );
}
