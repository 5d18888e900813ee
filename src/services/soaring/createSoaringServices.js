import { createFlightAnalysisRepository } from '../../database/flightAnalysisRepository';
import { createFlightAnalyzer } from './createFlightAnalyzer';
import { createFlightPhase } from './createFlightPhase';
import { createPositionSharing } from './createPositionSharing';

export function createSoaringServices(services) {
  const flightAnalysisRepository = createFlightAnalysisRepository(services);
  return {
    flightAnalysisRepository,
    flightAnalyzer: createFlightAnalyzer({ ...services, flightAnalysisRepository }),
    flightPhase: createFlightPhase(services),
    positionSharing: createPositionSharing(services),
  };
}
