import { SAMPLE_AIRSPACE_FILE } from '../sampleData/sampleAirspace';

const SAMPLE_DIRECTORY_FILE_NAME = 'airspace.txt';

export default {
  /** Real airspace from SAMPLE_DATA_DIRECTORY takes the place of the invented file. */
  async loadSampleData({ airspaceImport }, { sampleFileNames, readSampleFile }) {
    const fileName = SAMPLE_DIRECTORY_FILE_NAME;
    const file = sampleFileNames.includes(fileName)
      ? { fileName, text: new TextDecoder().decode(await readSampleFile(fileName)) }
      : SAMPLE_AIRSPACE_FILE;
    await airspaceImport.importOpenAir(file);
  },
};
