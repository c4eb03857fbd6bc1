import axios from 'axios';
import type { Credentials } from '../../core/protocol/auth';
import type { PlatformServices } from '../../src/platform/platformServices';
import { DEMO_ARCHERS } from '../demo/demoArchers';
import { DEMO_COACH } from '../demo/demoCoach';

export function DemoAccountSection({
  services,
}: {
  services: PlatformServices;
}) {
  async function signInAs(email: string) {
    const params = { email, deviceName: services.deviceName };
    const { data } = await axios.post<Credentials>('/dev/sign-in', null, {
      params,
    });
    await services.tokenStore.writeTokens(JSON.stringify(data));
    location.reload();
  }

  return (
    <section>
      <h2>Demo accounts</h2>
      {[...DEMO_ARCHERS, DEMO_COACH].map(({ email, profile, description }) => (
        <button key={email} onClick={() => signInAs(email)}>
          {profile.name}
          <small>{description}</small>
        </button>
      ))}
    </section>
  );
}
