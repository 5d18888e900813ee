import { SAMPLE_FLIGHTS, simulateSampleFlight } from '../sampleData/sampleFlights';

export default {
  async loadSampleData({ flightImport, platform }) {
    await flightImport.importFlights(
      SAMPLE_FLIGHTS.map((sampleFlight) => ({
        name: sampleFlight.name,
        site: sampleFlight.site,
        wing: sampleFlight.wing,
        points: simulateSampleFlight(sampleFlight, platform.clock.getTime()),
      })),
    );
  },
};
