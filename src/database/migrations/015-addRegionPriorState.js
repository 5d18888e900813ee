export default `
  -- What a region was before the download that completes or repairs it, and returns to on Cancel.
  -- NULL during its first download.
  ALTER TABLE offlineRegions ADD COLUMN priorState TEXT;
  ALTER TABLE offlineRegions ADD COLUMN priorStopReason TEXT;
`;
