import { Banner, Button, ButtonRow } from '../../../components/ui/index.js';
import { useAlertSharing } from '../useAlertSharing.js';

/** The ways to share an alert. It never claims delivery, which neither channel reports. */
export function ShareActions({ alert, summary, summaryRef, onInvite, onDone }) {
  const sharing = useAlertSharing({ alert, summary, summaryRef });
  const buttonProps = { variant: 'secondary', isDisabled: sharing.isRunning };
  return (
    <>
      {sharing.errorMessage && <Banner tone="danger" message={sharing.errorMessage} />}
      {sharing.recipientNames === '' && (
        <Banner
          message="No professional is linked to you yet."
          action={{ label: 'Invite a professional', onPress: onInvite }}
        />
      )}
      {Boolean(sharing.recipientNames) && (
        <Banner
          tone="brand"
          message={`Added to the alerts of ${sharing.recipientNames}. They may not see it straight away, so call if it is urgent.`}
        />
      )}
      {sharing.recipientNames === null && !alert.resolvedAt && (
        <Button
          {...buttonProps}
          icon="paper-plane-outline"
          label="Send to my professionals"
          onPress={sharing.sendToHcps}
        />
      )}
      <ButtonRow>
        <Button
          {...buttonProps}
          icon="image-outline"
          label="As image"
          aria-label="Share as image"
          onPress={sharing.shareImage}
        />
        <Button
          {...buttonProps}
          icon="document-text-outline"
          label="As text"
          aria-label="Share as text"
          onPress={sharing.shareText}
        />
      </ButtonRow>
      <Button variant="text" label="Done" onPress={onDone} />
    </>
  );
}
