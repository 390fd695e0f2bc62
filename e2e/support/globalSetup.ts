import { buildServer, requireGo } from '../../dev/services/goServer';
import { buildPreview } from '../../dev/services/previewServer';

export default async function buildTestTargets(): Promise<void> {
  await requireGo();
  await Promise.all([buildServer(), buildPreview()]);
}
