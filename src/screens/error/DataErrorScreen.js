import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { loadData } from '../../state/thunks/loadData';
import ErrorLayout from './ErrorLayout';

/** @param {{ status: 'unreadableData' | 'newerData' }} props */
export default function DataErrorScreen({ status }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <ErrorLayout
      title={t(`dataErrors.${status}.title`)}
      message={t(`dataErrors.${status}.message`)}
      onRetry={() => dispatch(loadData())}
    />
  );
}
