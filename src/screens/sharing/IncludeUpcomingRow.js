import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Toggle from '../../components/Toggle';
import { useToday } from '../../hooks/useToday';
import { selectEventsFrom } from '../../state/selectors/eventSelectors';

/** Asks whether to share the existing upcoming events. Renders nothing when there are none. */
export default function IncludeUpcomingRow({ value, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const count = useSelector((state) => selectEventsFrom(state, today).length);
  if (count === 0) return null;
  const label = t('sharing.includeUpcoming', { count });
  return (
    <RowGroup>
      <ListRow icon="calendar-check-outline" title={label} subtitle={t('sharing.includeHint')}>
        <Toggle label={label} value={value} onChange={onChange} />
      </ListRow>
    </RowGroup>
  );
}
