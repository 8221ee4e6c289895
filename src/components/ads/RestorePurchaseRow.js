import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectPurchase } from '../../state/slices/purchaseSlice';
import { restorePurchase } from '../../state/thunks/purchaseThunks';
import ListRow from '../ListRow';
import Spinner from '../Spinner';

export default function RestorePurchaseRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { activeRequest } = useSelector(selectPurchase);
  const isRestoring = activeRequest === 'restore';
  return (
    <ListRow
      icon="restore"
      title={t('purchase.restore')}
      aria-busy={isRestoring}
      disabled={activeRequest !== null}
      onPress={() => dispatch(restorePurchase())}
    >
      {isRestoring && <Spinner aria-hidden />}
    </ListRow>
  );
}
