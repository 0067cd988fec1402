import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '../Components/Button';
import { ButtonRow } from '../Components/ButtonRow';
import type { IconName } from '../Components/Icon';
import { showToast } from '../Components/toasts';
import type { LocalContact } from '../Storage/contacts';
import { buildCallUrl, buildEmailUrl, buildTextUrl } from './contact-urls';

/** Call, Text and Email, which open the phone's own apps. */
export function ContactLinkButtons({ contact }: { contact: LocalContact }): ReactElement {
  const { phone, email } = contact;

  return (
    <ButtonRow>
      <LinkButton label="Call" icon="phone" url={phone && buildCallUrl(phone)} />
      <LinkButton label="Text" icon="message-text" url={phone && buildTextUrl(phone)} />
      <LinkButton label="Email" icon="email" url={email && buildEmailUrl(email)} />
    </ButtonRow>
  );
}

interface LinkButtonProps {
  label: string;
  icon: IconName;
  url: string | null;
}

function LinkButton({ label, icon, url }: LinkButtonProps): ReactElement {
  function openUrl(): void {
    if (url) {
      Linking.openURL(url).catch(() => showToast('error', 'This phone has no app for that.'));
    }
  }

  return <Button label={label} icon={icon} kind="outline" isDisabled={!url} onPress={openUrl} />;
}
