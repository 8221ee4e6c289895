import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import ShareEventSheet from '../sharing/ShareEventSheet';

export default function ShareEventButton({ event }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="export-variant"
        iconSize={20}
        label={t('shareEvent.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ShareEventSheet event={event} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
