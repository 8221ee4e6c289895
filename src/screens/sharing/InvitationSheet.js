import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import { LIGHT_COLORS } from '../../constants/colors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { formatDate, formatTime } from '../../i18n/format';
import { formatInvitationCode } from '../../services/sharing/invitationCode';
import { snackbarShown } from '../../state/slices/snackbarSlice';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles/theme';
import { TIME_FORMAT, getLocalDate } from '../../utils/dates';

const MAX_QR_SIZE = 150;

function describeValidity(t, expiresAt) {
  if (!expiresAt) return t('invitation.singleUse');
  return t('invitation.singleUseUntil', {
    date: formatDate(t, getLocalDate(expiresAt), 'monthDay'),
    time: formatTime(moment(expiresAt).format(TIME_FORMAT)),
  });
}

export default function InvitationSheet({ invitation, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { shareText, copyText } = useServices();
  const { url, expiresAt } = invitation;
  const code = formatInvitationCode(invitation.code);
  const validity = describeValidity(t, expiresAt);

  const failure = { errorMessage: t('sharing.sendFailed') };
  const [send] = useAsyncAction(
    () => shareText(t('invitation.text', { url, code, validity })),
    failure,
  );
  const [copy] = useAsyncAction(async () => {
    await copyText(code);
    dispatch(snackbarShown({ message: t('invitation.copied') }));
  }, failure);

  return (
    <Sheet isTitleCentered title={t('invitation.title')} onClose={onClose}>
      <AppText isCentered color="textSecondary" style={styles.message}>
        {t('invitation.message')}
      </AppText>
      <View style={[styles.panel, { backgroundColor: colors.primaryTint }]}>
        {/* Dark on light in both themes, which is what scanners expect. */}
        <View accessible role="img" aria-label={t('invitation.qrCode')} style={styles.qrCode}>
          <QRCode
            value={url}
            size={Math.min(MAX_QR_SIZE, height * 0.2)}
            color={LIGHT_COLORS.text}
          />
        </View>
        <View style={[commonStyles.centered, styles.codeRow]}>
          <AppText
            selectable
            variant="display"
            color="primary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[commonStyles.shrink, styles.code]}
          >
            {code}
          </AppText>
          <IconButton
            isPlain
            icon="content-copy"
            iconSize={20}
            color="primary"
            label={t('invitation.copy')}
            onPress={copy}
          />
        </View>
        <AppText isCentered variant="caption" color="textSecondary">
          {validity}
        </AppText>
      </View>
      <Button icon="export-variant" label={t('invitation.send')} onPress={send} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.sm },
  panel: { alignItems: 'center', padding: spacing.lg, borderRadius: radii.card },
  qrCode: { padding: spacing.xl, borderRadius: radii.card, backgroundColor: LIGHT_COLORS.surface },
  codeRow: { flexDirection: 'row', marginTop: spacing.sm },
  code: { letterSpacing: 2 },
});
