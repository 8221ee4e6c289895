import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectShareId } from '../state/slices/sharingSlice';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Toggle from './Toggle';

/** The share switch of Review and the editor. Renders nothing while sharing is off. */
export default function ShareToggleRow({ value, onChange }) {
  const { t } = useTranslation();
  if (!useSelector(selectShareId)) return null;
  return (
    <RowGroup>
      <ListRow icon="account-multiple-outline" title={t('editor.shareWithFamily')}>
        <Toggle label={t('editor.shareWithFamily')} value={value} onChange={onChange} />
      </ListRow>
    </RowGroup>
  );
}
