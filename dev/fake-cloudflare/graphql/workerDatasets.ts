import type { AccountDatasets } from './dataset';

export const WORKER_DATASETS: AccountDatasets = {};
