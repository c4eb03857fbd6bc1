import { useStore } from 'zustand';
import { airplaneMode } from '../standIns/connectivity';

export function DeviceSection({ deviceName }: { deviceName: string }) {
  const { isEnabled } = useStore(airplaneMode);
  const otherDeviceQuery = new URLSearchParams({ device: `${deviceName} 2` });
  return (
    <section>
      <h2>Phone: {deviceName}</h2>
      <label>
        <input
          type="checkbox"
          checked={isEnabled}
          onChange={event =>
            airplaneMode.setState({ isEnabled: event.target.checked })
          }
        />{' '}
        Offline
      </label>
      <p>
        <a href={`?${otherDeviceQuery}`} target="_blank">
          Open a second phone
        </a>
      </p>
    </section>
  );
}
