import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import Screen from '../../../components/Ui/Screen';
import { useServices } from '../../../context/ServicesContext';
import { usePublicLink } from '../../../hooks/usePublicLink';
import { colors } from '../../../theme';
import { showErrorToast } from '../../../utils/toast';
import { withBusinessPage } from './withBusinessPage';

const QR_SIZE = 260;
const QR_QUIET_ZONE = 32;
// Level Q still scans with a quarter of the code dirty or scratched.
const QR_ERROR_CORRECTION = 'Q';

const SharePageScreen = ({ page }) => {
  const { sharing } = useServices();
  const { url, displayUrl, copyLink, shareLink } = usePublicLink(page.slug);
  const qrCodeRef = useRef(null);

  // The image has the view's pixel size: on iOS, toDataURL's size option pads instead of scaling.
  const saveQrCode = () =>
    qrCodeRef.current.toDataURL(content =>
      sharing
        .shareFile({
          fileName: `${page.slug}-qr-code.png`,
          mimeType: 'image/png',
          content,
          encoding: 'base64',
        })
        .catch(showErrorToast),
    );

  return (
    <Screen
      title="Share your page"
      footer={
        <ButtonRow>
          <Button
            label="Copy link"
            icon={Copy}
            variant="outline"
            onPress={copyLink}
          />
          <Button label="Share" icon={Share2} onPress={shareLink} />
        </ButtonRow>
      }
    >
      <Card>
        <View
          accessible
          role="img"
          aria-label="QR code of your web page"
          style={styles.qrCode}
        >
          <QRCode
            value={url}
            size={QR_SIZE}
            quietZone={QR_QUIET_ZONE}
            ecl={QR_ERROR_CORRECTION}
            getRef={svg => {
              qrCodeRef.current = svg;
            }}
          />
        </View>
        <AppText
          selectable
          variant="section"
          color={colors.accent}
          style={styles.centered}
        >
          {displayUrl}
        </AppText>
        <AppText color={colors.secondaryText} style={styles.centered}>
          Let a neighbor scan it from your phone, or save it for your truck,
          yard signs and cards.
        </AppText>
        <Button
          label="Save QR code"
          icon={Download}
          variant="tinted"
          onPress={saveQrCode}
        />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center' },
  centered: { textAlign: 'center' },
});

export default withBusinessPage(SharePageScreen);
