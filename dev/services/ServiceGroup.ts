import type { Service } from './processes';

/** Stops services in the reverse order of their start. */
export class ServiceGroup {
  private readonly services: Service[] = [];

  add<Added extends Service>(service: Added): Added {
    this.services.unshift(service);
    return service;
  }

  async stop(): Promise<void> {
    for (const service of this.services.splice(0)) {
      await service.stop();
    }
  }
}
