import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import Sheet from '../Sheet';
import RemoveAdsRow from './RemoveAdsRow';
import RestorePurchaseRow from './RestorePurchaseRow';

export default function RemoveAdsSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('purchase.sheetTitle')} onClose={onClose}>
      <View>
        <RemoveAdsRow />
        <Divider bold />
        <RestorePurchaseRow />
      </View>
    </Sheet>
  );
}
