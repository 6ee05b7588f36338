import {
  BILLING_MODES,
  PURCHASE_OUTCOMES,
  ENTITLEMENT_STATUSES,
} from '../../fakes/fakeBillingService';
import { SAMPLE_APPS } from '../../fakes/sampleApps';
import { Checkbox } from './Checkbox';
import type { SectionProps } from './sectionProps';
import { SelectRow } from './SelectRow';

const restartApp = () => window.parent.location.reload();

export function SettingSections({ state, controls }: SectionProps) {
  const { setState } = controls;
  return (
    <>
      <section>
        <h2>Phone</h2>
        <div className="group">
          <Checkbox
            label="Online"
            isChecked={state.isOnline}
            onChange={(isOnline) => setState({ isOnline })}
          />
          <Checkbox
            label="App in the foreground"
            isChecked={state.isForeground}
            onChange={(isForeground) => setState({ isForeground })}
          />
        </div>
        <SelectRow
          label="Upload speed"
          options={['normal', 'slow', 'stalled']}
          value={state.uploadSpeed}
          onChange={(uploadSpeed) => setState({ uploadSpeed })}
        />
        <SelectRow
          label="Platform (restarts)"
          options={['android', 'ios']}
          value={state.platform}
          onChange={(platform) => {
            setState({ platform });
            restartApp();
          }}
        />
        <div className="group">
          <button onClick={restartApp}>Restart app</button>
          <button onClick={controls.runBackgroundWork}>
            Run background work
          </button>
        </div>
      </section>
      <section>
        <h2>Store</h2>
        <SelectRow
          label="Entitlement"
          options={ENTITLEMENT_STATUSES}
          value={state.entitlement.status}
          onChange={controls.setEntitlement}
        />
        <SelectRow
          label="Connection"
          options={BILLING_MODES}
          value={state.billingMode}
          onChange={(billingMode) => setState({ billingMode })}
        />
        <SelectRow
          label="A purchase ends as"
          options={PURCHASE_OUTCOMES}
          value={state.purchaseOutcome}
          onChange={(purchaseOutcome) => setState({ purchaseOutcome })}
        />
      </section>
      <section>
        <h2>Permissions</h2>
        <SelectRow
          label="Answer to prompts"
          options={['granted', 'denied']}
          value={state.permissionAnswer}
          onChange={(permissionAnswer) => setState({ permissionAnswer })}
        />
        <SelectRow
          label="Notifications"
          options={['undetermined', 'granted', 'denied']}
          value={state.notificationPermission}
          onChange={(notificationPermission) =>
            setState({ notificationPermission })
          }
        />
        <Checkbox
          label="Display over other apps"
          isChecked={state.hasOverlayPermission}
          onChange={(hasOverlayPermission) =>
            setState({ hasOverlayPermission })
          }
        />
      </section>
      <section>
        <h2>Installed apps</h2>
        <div className="group">
          {SAMPLE_APPS.map(({ appPackage, label }) => (
            <Checkbox
              key={appPackage}
              label={label}
              isChecked={!state.uninstalledAppPackages.includes(appPackage)}
              onChange={(isInstalled) =>
                controls.setAppInstalled(appPackage, isInstalled)
              }
            />
          ))}
        </div>
      </section>
    </>
  );
}
