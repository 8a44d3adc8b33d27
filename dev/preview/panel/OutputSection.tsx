import type { ReactElement } from 'react';
import type { LocalNotification } from '../../../src/adapters/localNotifications';
import type { PhoneOutput } from '../phoneControls';

interface OutputSectionProps {
  output: PhoneOutput;
  onNotificationPress: (notification: LocalNotification) => void;
}

export function OutputSection({
  output,
  onNotificationPress,
}: OutputSectionProps): ReactElement {
  const isEmpty = Object.values(output).every(entries => entries.length === 0);
  return (
    <section className="wide output">
      <h2>Outside the app</h2>
      {isEmpty && <p>Notifications, map links and shared files appear here.</p>}
      {output.notifications.toReversed().map(notification => (
        <button
          key={notification.id}
          onClick={() => onNotificationPress(notification)}
        >
          <strong>{notification.title}</strong>
          <small>{notification.body}</small>
        </button>
      ))}
      {output.openedMapUrls.map((url, index) => (
        <p key={index}>
          Opened the map:{' '}
          <a href={url} target="_blank" rel="noreferrer">
            {url}
          </a>
        </p>
      ))}
      {output.sharedFiles.map((file, index) => (
        <p key={index}>
          Shared a file:{' '}
          <a href={file.uri} download={file.name}>
            {file.name}
          </a>
        </p>
      ))}
      {output.sharedTexts.map((text, index) => (
        <p key={index}>Shared text: {text}</p>
      ))}
      {output.openedSettings.map((page, index) => (
        <p key={index}>
          Opened the {page} settings. Change them in this panel.
        </p>
      ))}
    </section>
  );
}
