import { SAMPLE_FLIGHTS, simulateSampleFlight } from '../../test/fixtures/sampleFlights';

export default {
  async loadSampleData({ flightImport, platform }) {
    for (const sampleFlight of SAMPLE_FLIGHTS) {
      const points = simulateSampleFlight(sampleFlight, platform.clock.getTime());
      await flightImport.importFlight({ name: sampleFlight.name, points });
    }
  },
};
