import type { ZoneDatasets } from './dataset';

export const TRAFFIC_DATASETS: ZoneDatasets = {};
