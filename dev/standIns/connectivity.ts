import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The dev panel's switch. It belongs to the tab and survives a reload. */
export const airplaneMode = createStore(
  persist(() => ({ isEnabled: false }), {
    name: 'airplaneMode',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

function getConnectivity() {
  return { isOnline: navigator.onLine && !airplaneMode.getState().isEnabled };
}

export const connectivity = createStore(getConnectivity);

const updateConnectivity = () => connectivity.setState(getConnectivity());
airplaneMode.subscribe(updateConnectivity);
addEventListener('online', updateConnectivity);
addEventListener('offline', updateConnectivity);
