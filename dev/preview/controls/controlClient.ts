import { createControlClient } from '../../clients/controlClient';

export const controlClient = createControlClient(location.origin);
