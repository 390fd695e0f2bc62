import { seedMemoryServer } from './memoryServer/seedMemoryServer';
import { startMemoryServer } from './memoryServer/startMemoryServer';
import { announceServices } from './services/announce';
import { createControlApi } from './services/controlApi';
import { Inbox } from './services/Inbox';
import { LOOPBACK_ADDRESS, requireFreePort } from './services/ports';
import { startPreview } from './services/previewServer';
import { runUntilStopped } from './services/runUntilStopped';

void runUntilStopped(async services => {
  const previewPort = await requireFreePort('PREVIEW_PORT');
  const apiPort = await requireFreePort('API_PORT');
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${apiPort}`;
  const inbox = new Inbox();

  services.add(await startMemoryServer(inbox, apiPort));
  await seedMemoryServer({ apiUrl, inbox });
  const controlApi = createControlApi({ apiUrl, inbox });
  services.add(await startPreview({ port: previewPort, apiUrl, controlApi }));

  announceServices({ Preview: `http://localhost:${previewPort}`, 'In-memory API': apiUrl }, inbox);
  return [];
});
