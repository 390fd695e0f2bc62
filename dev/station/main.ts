import { createControlClient } from '../clients/controlClient';
import { getPort, LOOPBACK_ADDRESS } from '../services/ports';
import { parseArguments } from './parseArguments';

async function uploadReading(): Promise<void> {
  const { memberCode, values } = parseArguments(process.argv.slice(2));
  const client = createControlClient(`http://${LOOPBACK_ADDRESS}:${getPort('PREVIEW_PORT')}`);
  const { sessionId } = await client.uploadReading(memberCode, values);
  console.log(`Uploaded measurement session ${sessionId}.`);
}

uploadReading().catch((error: Error) => {
  const isRefused = (error.cause as NodeJS.ErrnoException | undefined)?.code === 'ECONNREFUSED';
  console.error(
    isRefused ? 'The preview is not running. Start it with "npm run dev".' : error.message,
  );
  process.exitCode = 1;
});
