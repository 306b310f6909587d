import { useMemo } from 'react';
import { Platform } from 'react-native';
import { getDialableNumber } from '../../functions/domain/phones';
import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../utils/toast';

const SMS_BODY_SEPARATOR = Platform.select({ ios: '&', default: '?' });
const MAPS_URL_PREFIX = Platform.select({
  ios: 'maps:?q=',
  default: 'geo:0,0?q=',
});

const buildSmsUrl = (phone, body) => {
  const url = `sms:${getDialableNumber(phone)}`;
  return body
    ? `${url}${SMS_BODY_SEPARATOR}body=${encodeURIComponent(body)}`
    : url;
};

/** Each function resolves to whether the other app opened; a failure is shown as a toast. */
export const useContactLinks = () => {
  const { links } = useServices();
  return useMemo(() => {
    const openUrl = async url => {
      try {
        return await links.openUrl(url);
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    };
    return {
      callPhone: phone => openUrl(`tel:${getDialableNumber(phone)}`),
      sendText: (phone, body = '') => openUrl(buildSmsUrl(phone, body)),
      sendEmail: email =>
        openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`),
      openMaps: address =>
        openUrl(`${MAPS_URL_PREFIX}${encodeURIComponent(address)}`),
    };
  }, [links]);
};
