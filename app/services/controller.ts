import { BridgeController } from '@/features/controller/services/BridgeController';
import { BridgeLink } from '@/features/controller/services/BridgeLink';
import { ControllerSetup } from '@/features/controller/services/ControllerSetup';
import type { FuelController } from '@/features/controller/services/FuelController';
import { NetworkPrinters } from '@/features/controller/services/NetworkPrinters';
import { PricePublisher } from '@/features/controller/services/PricePublisher';
import { StationKeyService } from '@/features/controller/services/StationKeyService';
import type { WithSession } from './session';

export interface WithController extends WithSession {
  controller: FuelController;
  controllerSetup: ControllerSetup;
  stationKey: StationKeyService;
  bridgeLink: BridgeLink;
  pricePublisher: PricePublisher;
  networkPrinters: NetworkPrinters;
}

/** An entry point may hand in another way to reach the pumps. */
export function wireController(base: WithSession & { controller?: FuelController }): WithController {
  const stationKey = new StationKeyService(base);
  const deps = { ...base, stationKey, bridgeLink: new BridgeLink({ ...base, stationKey }) };
  const controller = base.controller ?? new BridgeController(deps);
  return {
    ...deps,
    controller,
    controllerSetup: new ControllerSetup({ ...deps, controller }),
    pricePublisher: new PricePublisher(deps),
    networkPrinters: new NetworkPrinters(deps),
  };
}
