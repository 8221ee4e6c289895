import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import NewsletterThumbnail from '../../components/photo/NewsletterThumbnail';
import PhotoButton from '../../components/photo/PhotoButton';
import RowGroup from '../../components/RowGroup';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { commonStyles } from '../../styles/commonStyles';

const PHOTO_HEIGHT = 220;

export default function NewsletterPhoto({ newsletter }) {
  const { t } = useTranslation();
  const uri = usePhotoUri(newsletter.photoPath);

  if (uri === null) {
    return (
      <RowGroup>
        <ListRow
          icon="image-off-outline"
          title={t('newsletter.photoMissing')}
          subtitle={t('newsletter.photoMissingReason')}
        />
      </RowGroup>
    );
  }
  return (
    <PhotoButton newsletterId={newsletter.id} height={PHOTO_HEIGHT}>
      <NewsletterThumbnail newsletter={newsletter} uri={uri} style={commonStyles.fill} />
    </PhotoButton>
  );
}
