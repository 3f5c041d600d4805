import type { ZoneDatasets } from './dataset';

export const FIREWALL_DATASETS: ZoneDatasets = {};
