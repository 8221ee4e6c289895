import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ListRow from '../../components/ListRow';
import RadioOption from '../../components/RadioOption';
import Sheet from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { LANGUAGES } from '../../i18n/deviceLocale';
import { selectSettings } from '../../state/slices/settingsSlice';
import { updateSettings } from '../../state/thunks/settingsThunks';

export default function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const preference = useSelector(selectSettings).language;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectLanguage] = useAsyncAction(async (language) => {
    await dispatch(updateSettings({ language }));
    setIsSheetOpen(false);
  });

  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language')}
        value={t(`languages.${preference}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language')} onClose={() => setIsSheetOpen(false)}>
          {['device', ...LANGUAGES].map((language) => (
            <RadioOption
              key={language}
              label={t(`languages.${language}`)}
              isSelected={language === preference}
              onSelect={() => selectLanguage(language)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
