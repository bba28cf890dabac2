/** `npm run dev:fake`: the fake API and Expo. Arguments are passed to `expo start`. */
import { API_PORT } from './ports';
import { exitOnSignals, reportFailure, runExpo } from './stack/expo';
import { startFakeApi } from './stack/fakeApi';
import { stopProcess } from './stack/processes';

async function startFakeDevelopment(): Promise<void> {
  const fakeApi = startFakeApi('0.0.0.0', API_PORT, (line) => console.log(`[fake api] ${line}`));
  await runExpo();
  await stopProcess(fakeApi);
}

exitOnSignals();
startFakeDevelopment().catch(reportFailure);
