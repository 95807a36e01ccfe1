/** Links that depend on a setting. Each renders nothing without its setting. */
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { ApiError } from '../../api/ApiError';
import { appConfig } from '../../config/appConfig';
import { useOperatorName, usePublicSettings } from '../../hooks/queries/settings';
import { showErrorToast } from '../../services/toasts';
import { Button, Row } from '../ui';

function ExternalLink({ label, url }: { label: string; url?: string | null }) {
  if (!url) return null;
  return (
    <Button
      role="link"
      variant="link"
      label={label}
      onPress={() => Linking.openURL(url).catch(showErrorToast)}
    />
  );
}

/** The terms, the privacy policy and the operator's support address. */
export function PolicyLinks() {
  const { t } = useTranslation();
  const termsUrl = usePublicSettings().data?.termsUrl;
  const operatorName = useOperatorName();
  return (
    <Row wrap gap="lg" lineGap="none" justify="center">
      <ExternalLink label={t('support.terms')} url={termsUrl} />
      <ExternalLink label={t('account.privacyPolicy')} url={appConfig.privacyPolicyUrl} />
      <SupportEmailLink
        label={t('support.contact', { operatorName })}
        subject={t('support.contactSubject')}
      />
    </Row>
  );
}

export function StoreLink() {
  const { t } = useTranslation();
  const settings = usePublicSettings().data;
  const url = Platform.OS === 'ios' ? settings?.appStoreUrl : settings?.playStoreUrl;
  return <ExternalLink label={t('support.rateApp')} url={url} />;
}

interface SupportEmailLinkProps {
  label: string;
  subject: string;
  /** The id of the record that the email is about. */
  reference?: string;
}

export function SupportEmailLink({ label, subject, reference }: SupportEmailLinkProps) {
  const { t } = useTranslation();
  const email = usePublicSettings().data?.supportEmail;
  if (!email) return null;

  const body = reference ? t('support.emailBody', { reference }) : '';
  const url = `mailto:${email}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  const showAddress = () =>
    showErrorToast(new ApiError('unexpected', t('support.noMailApp', { email })));
  return (
    <Button
      role="link"
      variant="link"
      label={label}
      onPress={() => Linking.openURL(url).catch(showAddress)}
    />
  );
}
