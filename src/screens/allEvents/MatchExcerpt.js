import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import { containsAnyTerm, parseSearchTerms } from '../../domain/search';
import { useTheme } from '../../hooks/useTheme';
import { selectSupplies } from '../../state/selectors/supplySelectors';

/** Shows why an event matched when its title doesn't: the matching supply first, or a note line. */
export default function MatchExcerpt({ event, query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const labels = useSelector((state) => selectSupplies(state, event.id)).map(({ label }) => label);
  const terms = parseSearchTerms(query);
  const match = [...labels, ...event.note.split('\n')].find((text) => containsAnyTerm(text, terms));
  if (!match) return null;

  const otherLabels = labels.includes(match) ? labels.filter((label) => label !== match) : [];
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
      <AppText variant="label" color="primary" style={{ backgroundColor: colors.primaryTint }}>
        {match}
      </AppText>
      {otherLabels.map((label) => t('common.listSeparator') + label).join('')}
    </AppText>
  );
}
