import type { NotificationContent } from '@tiledrop/mobile/src/services/notificationService';

import type { SectionProps } from './sectionProps';

export function SystemSections({ state, controls }: SectionProps) {
  const { progressNotification, resultNotifications, overlayBubble } = state;

  const renderNotification = (
    { title, body, deepLink }: NotificationContent,
    index?: number
  ) => (
    <div key={index}>
      <button className="link" onClick={() => controls.openDeepLink(deepLink)}>
        {title}
      </button>
      <p>{body}</p>
    </div>
  );

  return (
    <>
      <section>
        <h2>Notifications</h2>
        {!progressNotification && resultNotifications.length === 0 && (
          <small>None</small>
        )}
        {progressNotification && (
          <>
            {renderNotification(progressNotification)}
            <div className="row">
              <progress value={progressNotification.progress} />
              <button onClick={controls.cancelFromNotification}>
                {progressNotification.cancelLabel}
              </button>
            </div>
          </>
        )}
        {resultNotifications.map(renderNotification)}
        {resultNotifications.length > 0 && (
          <button
            onClick={() => controls.setState({ resultNotifications: [] })}
          >
            Clear
          </button>
        )}
      </section>
      <section>
        <h2>Launcher and overlay</h2>
        <div className="group">
          <button onClick={() => controls.openDeepLink('tiledrop://grid')}>
            Quick Settings tile
          </button>
          {state.launcherShortcuts.map(({ title, deepLink }) => (
            <button
              key={deepLink}
              title={deepLink}
              onClick={() => controls.openDeepLink(deepLink)}
            >
              {title}
            </button>
          ))}
        </div>
        {overlayBubble ? (
          <div className="row">
            <button
              className="primary"
              onClick={() => controls.openDeepLink(overlayBubble.deepLink)}
            >
              Bubble: {overlayBubble.accessibilityLabel}
            </button>
            <button onClick={controls.dismissBubble}>Dismiss</button>
          </div>
        ) : (
          <small>No overlay bubble</small>
        )}
      </section>
    </>
  );
}
